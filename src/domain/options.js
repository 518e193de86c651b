/** Converts an enum table, `{ [value]: { label, ... } }`, to an array of `{ value, label, ... }`. */
export function buildOptions(enumTable) {
  return Object.entries(enumTable).map(([value, entry]) => ({
    value,
    ...entry,
  }));
}

/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter((otherValue) => otherValue !== value)
    : [...values, value];
}
