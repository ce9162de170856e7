import {useToday} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {useMembership} from '../../../hooks/useWorkspace';
import {useClockState, useServerOffsetMs} from '../../../services/api/attendance';
import {useShifts} from '../../../services/api/shifts';

/** Return the paged query of the user's published shifts that have not ended. */
export function useUpcomingShifts() {
  const nowMs = useNow() + useServerOffsetMs();
  const query = useShifts({employeeId: useMembership().employeeId, from: useToday(), published: true});
  const isUpcoming = shift => Date.parse(shift.end) > nowMs;
  // The clock state holds the shifts of the next seven days, and is stored for an offline start.
  const storedShifts = useClockState({enabled: false}).data?.shifts.filter(isUpcoming);
  const fallbackShifts = query.error && storedShifts?.length > 0 ? storedShifts : undefined;
  return {...query, data: query.data?.filter(isUpcoming) ?? fallbackShifts};
}
