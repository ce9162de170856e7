import {formatInstant} from '../../../utils/dates';
import {formatTimeRange} from '../../../utils/shifts';

/** Why a period with each of these statuses is unpaid until a manager has checked it. */
export const REVIEW_LABELS = {
  missing_clock_in: 'No clock-in',
  missing_clock_out: 'No clock-out',
  too_long: 'Over 12 hours',
  self_reported: 'To confirm',
};

/** Return "9:00 AM – 5:00 PM", "In at 9:00 AM" or "Out at 5:00 PM". */
export function describePeriodTimes({start, end}, company) {
  if (start && end) {
    return formatTimeRange({start, end}, company);
  }
  return `${start ? 'In' : 'Out'} at ${formatInstant(start ?? end, 'time', company)}`;
}
