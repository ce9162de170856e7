import {formatPlural} from '../../../utils/text';

export const LEAVE_TYPES = {
  annual: {label: 'Annual', icon: 'beach', tone: 'teal'},
  sick: {label: 'Sick', icon: 'medical-bag', tone: 'rose'},
  unpaid: {label: 'Unpaid', icon: 'calendar-minus-outline', tone: 'indigo'},
};

export const LEAVE_BADGES = {
  pending: {label: 'Pending', tone: 'warning'},
  approved: {label: 'Approved', tone: 'success'},
  rejected: {label: 'Rejected', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

/** Return "1 day" or "2.5 days" for the API's decimal string. */
export function formatDays(days) {
  return formatPlural(Number(days), 'day');
}
