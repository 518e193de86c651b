/** A rejection handler for an operation that the app can proceed without. */
export function ignoreError() {}
