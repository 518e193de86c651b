import { array, object, string } from "yup";

import { buildTextSchema, MAX_LENGTHS } from "./textRules";

export const referralSchema = object({
  services: array().required(),
  note: buildTextSchema(MAX_LENGTHS.note),
});

export const addendumSchema = object({
  text: buildTextSchema(MAX_LENGTHS.narrative).required(
    "Write the correction or new detail.",
  ),
});

export const statusChangeSchema = object({
  from: string().required(),
  to: string().required(),
  note: buildTextSchema(MAX_LENGTHS.note),
});
