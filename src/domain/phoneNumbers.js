export const DEFAULT_CALLING_CODE = "1";

/** Returns `text` in E.164 form, or "" if it has no digits. A leading "+" overrides `callingCode`. */
export function buildInternationalNumber(text, callingCode) {
  const digits = text.replace(/\D/g, "");
  if (digits === "") {
    return "";
  }
  if (text.trim().startsWith("+")) {
    return `+${digits}`;
  }
  const trunkPrefix = callingCode === DEFAULT_CALLING_CODE ? /^1/ : /^0/;
  return `+${callingCode}${digits.replace(trunkPrefix, "")}`;
}

/** Formats a North American E.164 number as "(206) 555-0142". Other text is returned unchanged. */
export function formatPhoneNumber(phoneNumber) {
  return phoneNumber.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
}

/** Reports whether an E.164 number has 10 digits after +1, or 7 to 15 digits for other countries. */
export function isCompletePhoneNumber(phoneNumber) {
  return /^\+(1\d{10}|[2-9]\d{6,14})$/.test(phoneNumber);
}
