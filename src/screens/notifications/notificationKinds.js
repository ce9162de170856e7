const openApplication = id => ['ApplicationReview', {applicationId: id}];
const openEmployee = id => ['Employee', {employeeId: id}];
const openActivity = id => ['Activity', {activityId: id}];
const openLeave = id => ['LeaveRequest', {leaveId: id}];
const openOwnShifts = () => ['OwnShifts'];
const openOwnProfile = () => ['OwnProfile'];

/** "{actor}" stands for who caused it. `getTarget(subjectId)` returns the route name and params to open. */
export const NOTIFICATION_KINDS = {
  application_submitted: {
    text: '{actor} applied to join',
    icon: 'file-account-outline',
    tone: 'indigo',
    getTarget: openApplication,
  },
  application_approved: {
    text: '{actor} approved your application. Welcome!',
    icon: 'party-popper',
    tone: 'success',
    getTarget: openOwnProfile,
  },
  name_changed: {
    text: '{actor} changed their name',
    icon: 'account-edit-outline',
    tone: 'primary',
    getTarget: openEmployee,
  },
  phone_changed: {
    text: '{actor} changed their phone number',
    icon: 'phone-outline',
    tone: 'primary',
    getTarget: openEmployee,
  },
  bank_account_changed: {
    text: '{actor} changed their bank account',
    icon: 'bank-outline',
    tone: 'warning',
    getTarget: openEmployee,
  },
  job_changed: {
    text: '{actor} changed your job details',
    icon: 'briefcase-outline',
    tone: 'teal',
    getTarget: openOwnProfile,
  },
  pay_changed: {text: '{actor} changed your pay', icon: 'cash', tone: 'success', getTarget: openOwnProfile},
  schedule_published: {
    text: '{actor} published new shifts for you',
    icon: 'calendar-check-outline',
    tone: 'primary',
    getTarget: openOwnShifts,
  },
  shift_changed: {
    text: '{actor} changed your shifts',
    icon: 'calendar-edit',
    tone: 'warning',
    getTarget: openOwnShifts,
  },
  leave_requested: {text: '{actor} asked for leave', icon: 'beach', tone: 'teal', getTarget: openLeave},
  leave_approved: {text: '{actor} approved your leave', icon: 'beach', tone: 'success', getTarget: openLeave},
  leave_rejected: {text: '{actor} rejected your leave', icon: 'beach', tone: 'danger', getTarget: openLeave},
  time_corrected: {
    text: '{actor} checked or corrected your hours',
    icon: 'clock-edit-outline',
    tone: 'indigo',
    getTarget: () => ['Timesheet'],
  },
  time_needs_review: {
    text: '{actor} has hours that need checking',
    icon: 'clock-alert-outline',
    tone: 'warning',
    getTarget: () => ['Timesheets'],
  },
  payslip_ready: {
    text: 'Your payslip is ready',
    icon: 'cash-multiple',
    tone: 'success',
    getTarget: id => ['Payslip', {runId: id}],
  },
  activity_refused: {
    text: 'The online channel refused an activity',
    icon: 'web-off',
    tone: 'danger',
    getTarget: openActivity,
  },
  activity_sold_out: {
    text: 'An activity has sold out',
    icon: 'party-popper',
    tone: 'success',
    getTarget: openActivity,
  },
  order_refused: {
    text: 'An online order was refused',
    icon: 'cart-off',
    tone: 'danger',
    getTarget: openActivity,
  },
  deletion_requested: {
    text: 'Someone asked for their data to be deleted',
    icon: 'account-off-outline',
    tone: 'indigo',
    getTarget: id => ['DeletionRequest', {requestId: id}],
  },
  deletion_cancelled: {
    text: '{actor} cancelled their deletion request',
    icon: 'account-check-outline',
    tone: 'success',
    getTarget: () => ['Team'],
  },
  company_deletion_scheduled: {
    text: '{actor} scheduled the company’s deletion',
    icon: 'database-remove-outline',
    tone: 'danger',
    getTarget: () => ['YourData'],
  },
  company_deletion_cancelled: {
    text: '{actor} cancelled the company’s deletion',
    icon: 'storefront-outline',
    tone: 'success',
    getTarget: () => ['Settings'],
  },
  ownership_received: {
    text: '{actor} made you the owner',
    icon: 'key-outline',
    tone: 'rose',
    getTarget: openOwnProfile,
  },
};
