import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * Return `toggleClock`, which clocks in or out, with its `isPending` and `error`. It takes the result of
 * `useClock`. An event can be stored between the taps of a double tap, so it stays pending until after both.
 */
export function useClockToggle({query, clock}) {
  const isRunning = useRef(false);
  const {mutate, isPending, error} = useMutation({
    mutationFn(kind) {
      const doubleTapTimeout = new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
      return clock.submitEvent({kind}).finally(() => doubleTapTimeout);
    },
    // After a refusal, the state on this device is out of date.
    onError: ({isRefusal}) => isRefusal && query.refetch(),
    onSettled: () => void (isRunning.current = false),
  });

  function toggleClock() {
    if (!isRunning.current) {
      isRunning.current = true;
      mutate(clock.openPeriod ? 'out' : 'in');
    }
  }

  const contradictedCode = clock?.openPeriod ? 'not_clocked_in' : 'already_clocked_in';
  const isErrorOutdated = error?.code === contradictedCode && !query.isError;
  return {toggleClock, isPending, error: isErrorOutdated ? null : error};
}
