import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 15_000;

/** Return the device's time in milliseconds, and render again as it passes. */
export function useNow() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
