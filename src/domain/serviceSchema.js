import { array, boolean, object } from "yup";

import { buildTextSchema, MAX_LENGTHS } from "./textRules";

export const serviceSchema = object({
  name: buildTextSchema(MAX_LENGTHS.name)
    .required("Enter the service's name.")
    .default(""),
  categories: array().min(1, "Choose at least one need.").default([]),
  phone: buildTextSchema(MAX_LENGTHS.name).default(""),
  hours: buildTextSchema(MAX_LENGTHS.note).default(""),
  address: buildTextSchema(MAX_LENGTHS.note).default(""),
  active: boolean().default(true),
});
