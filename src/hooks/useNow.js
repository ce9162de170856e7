import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const TICK_INTERVAL_MS = 15_000;

/** Call `onTick(nowMs)` periodically, and when the app resumes, because a phone suspends timers meanwhile. */
export function useClockTick(onTick) {
  useEffect(() => {
    const handleTick = () => onTick(Date.now());
    const timer = setInterval(handleTick, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', handleTick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [onTick]);
}

/** Return the device's time in milliseconds, and render again as it passes. */
export function useNow() {
  const [nowMs, setNowMs] = useState(Date.now);
  useClockTick(setNowMs);
  return nowMs;
}
