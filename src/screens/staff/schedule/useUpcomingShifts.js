import {useToday} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {useMembership} from '../../../hooks/useWorkspace';
import {useServerOffsetMs} from '../../../services/api/attendance';
import {useShifts} from '../../../services/api/shifts';

/** Return the paged query of the user's published shifts that have not ended. */
export function useUpcomingShifts() {
  const nowMs = useNow() + useServerOffsetMs();
  const query = useShifts({employeeId: useMembership().employeeId, from: useToday(), published: true});
  return {...query, data: query.data?.filter(shift => Date.parse(shift.end) > nowMs)};
}
