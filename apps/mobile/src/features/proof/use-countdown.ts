import { useEffect, useState } from 'react';

interface Countdown {
  /** As `m:ss`. Null before the start and after the end. */
  remainingTime: string | null;
  startCountdown: (durationSeconds: number) => void;
}

export function useCountdown(): Countdown {
  const [{ endsAt, now }, setTimes] = useState({ endsAt: 0, now: 0 });
  const remainingSeconds = Math.ceil((endsAt - now) / 1000);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTimes({ endsAt, now: Date.now() }), 1000);
    return () => clearInterval(timer);
  }, [isRunning, endsAt]);

  const paddedSeconds = String(remainingSeconds % 60).padStart(2, '0');
  return {
    remainingTime: isRunning ? `${Math.floor(remainingSeconds / 60)}:${paddedSeconds}` : null,
    startCountdown: (durationSeconds) => {
      const startedAt = Date.now();
      setTimes({ endsAt: startedAt + durationSeconds * 1000, now: startedAt });
    },
  };
}
