import { useEffect, useState } from 'react';

/** Returns epoch milliseconds, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
