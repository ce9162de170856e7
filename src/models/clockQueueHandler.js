import {addClockOffset, CLOCK_QUERY_KEY, createClockEvent} from '../services/api/attendance';
import {TIME_QUERY_ROOTS} from '../services/api/queryKeys';

/** Return the sync queue's handler of clock events. */
export function createClockHandler({http, queryClient, refetchScheduler}) {
  return {
    async sendRequest(body) {
      const {clock} = await createClockEvent(http, body);
      return {clock: clock && addClockOffset(clock)};
    },
    async applyResponse({clock}) {
      if (clock !== null) {
        // A request in flight may have read the state from before the event.
        await queryClient.cancelQueries({queryKey: CLOCK_QUERY_KEY});
        queryClient.setQueryData(CLOCK_QUERY_KEY, clock);
      }
      refetchScheduler.scheduleRefetch(TIME_QUERY_ROOTS);
    },
  };
}
