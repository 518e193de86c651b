import { useEffect, useState } from "react";

/** Returns the current time in milliseconds, and re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(
      () => setCurrentTime(Date.now()),
      intervalMs,
    );
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return currentTime;
}
