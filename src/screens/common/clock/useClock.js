import {v4 as createUuid} from 'uuid';

import {useAppStore} from '../../../hooks/useAppStore';
import {useNow} from '../../../hooks/useNow';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {useClockState} from '../../../services/api/attendance';
import {resolveOpenPeriod} from '../../../utils/clock';
import {countMinutes, getLocalDate} from '../../../utils/dates';

/** Return the `query` of the user's clock, and the `clock` with any queued events applied. Call it from an `observer`. */
export function useClock() {
  const {preferences, session} = useAppStore();
  const {queue} = useWorkspace();
  const {company} = useMembership();
  const store = useSellingStore();
  const query = useClockState();
  const deviceNowMs = useNow();
  if (query.data === undefined) {
    return {query, clock: null};
  }

  const queuedItems = queue.pendingItems.filter(
    item => item.kind === 'clock' && item.authorId === session.userId,
  );
  const openPeriod = resolveOpenPeriod(query.data, queuedItems);
  const nowMs = deviceNowMs + query.data.serverOffsetMs;
  const today = getLocalDate(nowMs, company);
  const startedShifts = query.data.shifts.filter(
    ({start, end}) => getLocalDate(start, company) <= today && today <= getLocalDate(end, company),
  );

  const clock = {
    nowMs,
    today,
    openPeriod,
    isOverdue: openPeriod !== null && nowMs > Date.parse(openPeriod.overdueAt),
    isPending: queuedItems.length > 0,
    runningMinutes: openPeriod ? countMinutes(openPeriod.start, nowMs) : 0,
    // Null while only the server could tell, because it deducts the break.
    todayMinutes: queuedItems.length === 0 && query.data.today === today ? query.data.todayMinutes : null,
    todayShift: startedShifts.find(({end}) => Date.parse(end) > nowMs) ?? startedShifts.at(-1),
    submitEvent: fields =>
      queue.submitItem('clock', {
        id: createUuid(),
        storeId: openPeriod?.storeId ?? store.id,
        deviceId: preferences.ensureDeviceId(),
        ...fields,
      }),
  };
  return {query, clock};
}
