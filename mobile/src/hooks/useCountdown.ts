import { SECOND_MS } from '@elsesaid/domain';
import { useEffect, useState } from 'react';

/** Returns the remaining time and the function that restarts it. It follows the clock, so it runs in the background. */
export function useCountdown(initialEndsAt = 0): [remainingMs: number, start: (durationMs: number) => void] {
  const [{ endsAt, now }, setCountdown] = useState(() => ({ endsAt: initialEndsAt, now: Date.now() }));
  const isRunning = endsAt > now;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCountdown({ endsAt, now: Date.now() }), SECOND_MS);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  function start(durationMs: number) {
    const startedAt = Date.now();
    setCountdown({ endsAt: startedAt + durationMs, now: startedAt });
  }
  return [Math.max(0, endsAt - now), start];
}
