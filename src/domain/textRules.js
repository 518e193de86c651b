import { string } from "yup";

import { formatNumber } from "./formatText";

/** Maximum lengths in Unicode code points. The server enforces the same values. */
export const MAX_LENGTHS = { name: 200, note: 500, narrative: 4000 };

export function countCodePoints(text) {
  return Array.from(text).length;
}

/** Returns a schema for optional, trimmed text of at most `maxLength` code points. */
export function buildTextSchema(maxLength) {
  return string()
    .trim()
    .test(
      "maxLength",
      `Shorten this to ${formatNumber(maxLength)} characters or fewer.`,
      (text) => countCodePoints(text ?? "") <= maxLength,
    );
}
