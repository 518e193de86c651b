/**
 * @typedef {import("~/network/apiTypes").components["schemas"]} Schemas
 *
 * @typedef {object} OutboxItem
 * @property {string} id The idempotency key. IDs sort in queue order.
 * @property {Schemas["OutboxEntity"]} entity
 * @property {string} caseId
 * @property {Schemas["OutboxItem"]["payload"]} payload
 * @property {string} createdAt
 * @property {number} attempts The number of failed attempts.
 * @property {{ code: string, fieldErrors: Schemas["FieldError"][] } | null} lastError
 * @property {boolean} isRejected
 * @property {boolean} isFlagged
 * @property {string} [serviceName] Shown for a referral until the server's copy arrives.
 * @property {string} [servicePhone]
 */

/** Reports whether `item` changes its case. A `case_view` only adds an audit entry. */
export function isCaseChange(item) {
  return item.entity !== "case_view";
}

/** Returns the number of distinct cases that `items` belong to. */
export function countCases(items) {
  return new Set(items.map((item) => item.caseId)).size;
}

/** Returns a Map from case ID to that case's items, in queue order. */
export function groupItemsByCase(items) {
  const itemsByCaseId = new Map();
  for (const item of items) {
    itemsByCaseId.set(item.caseId, [
      ...(itemsByCaseId.get(item.caseId) ?? []),
      item,
    ]);
  }
  return itemsByCaseId;
}

/** Returns a copy of the iterable `items` in queue order. */
export function sortItems(items) {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}
