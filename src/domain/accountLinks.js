const ACCOUNT_LINK_PATTERN =
  /^offramp:\/\/(invitation|reset-password)\/?(?:\?([^#]*))?(?:#|$)/;

/** Returns `{ type, code }` for an invitation or password reset link, and null for any other `url`. */
export function parseAccountLink(url) {
  const match = url?.match(ACCOUNT_LINK_PATTERN);
  if (!match) {
    return null;
  }
  const [, type, query = ""] = match;
  return { type, code: new URLSearchParams(query).get("code") ?? "" };
}
