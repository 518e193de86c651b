import { getErrorMessage } from "~/domain/errorMessages";

const ROW_PROBLEMS = {
  "row invalid":
    "It has more cells than the header. Put quotes around text with commas.",
  "role invalid": "The role must be responder, coordinator or admin.",
  "team not_found": "No team has this name. Add the team first.",
  "email duplicate":
    "This email is on an earlier line or already has an account.",
};

const FIELD_PROBLEMS = { required: "is missing", too_long: "is too long" };

/** Returns why a row is skipped. `field` is a column name. */
export function getRowErrorMessage({ field, code }) {
  return (
    ROW_PROBLEMS[`${field} ${code}`] ??
    `The ${field} ${FIELD_PROBLEMS[code] ?? "is not valid"}.`
  );
}

/** Returns why a file could not be imported, and how to fix it. */
export function getFileErrorMessage(error) {
  switch (error.code) {
    case "csv_empty":
      return "The file has no rows. Add a header, then one row for each record.";
    case "csv_invalid_encoding":
      return `Line ${error.line} has characters that cannot be read. In your spreadsheet, choose Save As, then CSV UTF-8.`;
    case "csv_malformed":
      return `Line ${error.line} has an unclosed quote or is too long. Fix it and save the file as CSV again.`;
    case "csv_missing_column":
      return `The header has no column for ${error.fieldErrors.map(({ field }) => field).join(" or ")}. Add it, or rename the one you have.`;
    case "payload_too_large":
      return "The file is over 5 MB or 5,000 rows. Split it and import each part.";
    default:
      return getErrorMessage(error);
  }
}
