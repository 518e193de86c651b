import { useState } from "react";

/** Returns `value`, or its last non-null value. A screen stays mounted while it animates out, after its data is gone. */
export function useLastNonNull(value) {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
