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
