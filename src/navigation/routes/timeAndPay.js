import {LeaveRequestScreen} from '../../screens/staff/leave/LeaveRequestScreen';
import {LeaveScreen} from '../../screens/staff/leave/LeaveScreen';
import {NewLeaveScreen} from '../../screens/staff/leave/NewLeaveScreen';
import {OwnPayslipsScreen} from '../../screens/staff/payroll/OwnPayslipsScreen';
import {PayrollRunScreen} from '../../screens/staff/payroll/PayrollRunScreen';
import {PayrollScreen} from '../../screens/staff/payroll/PayrollScreen';
import {PayslipScreen} from '../../screens/staff/payroll/PayslipScreen';
import {OwnShiftsScreen} from '../../screens/staff/schedule/OwnShiftsScreen';
import {ScheduleScreen} from '../../screens/staff/schedule/ScheduleScreen';
import {TimesheetScreen} from '../../screens/staff/timesheets/TimesheetScreen';
import {TimesheetsScreen} from '../../screens/staff/timesheets/TimesheetsScreen';

export const TIME_AND_PAY_ROUTES = [
  {
    name: 'Schedule',
    path: 'schedule',
    title: 'Schedule',
    permission: 'manage_time',
    component: ScheduleScreen,
    // From iOS 26, a swipe to the right goes back from anywhere on a screen. Here it shows the previous week.
    options: {fullScreenGestureEnabled: false},
  },
  {name: 'OwnShifts', path: 'shifts', title: 'Your shifts', component: OwnShiftsScreen},
  {
    name: 'Timesheets',
    path: 'timesheets',
    title: 'Timesheets',
    permission: 'manage_time',
    component: TimesheetsScreen,
  },
  {name: 'Timesheet', path: 'hours/:employeeId?', title: 'Hours', component: TimesheetScreen},
  {name: 'Leave', path: 'leave', title: 'Your leave', component: LeaveScreen},
  {name: 'NewLeave', path: 'leave/new', title: 'New Leave', component: NewLeaveScreen},
  {name: 'LeaveRequest', path: 'leave/:leaveId', title: 'Leave request', component: LeaveRequestScreen},
  {
    name: 'Payroll',
    path: 'payroll',
    title: 'Payroll',
    permission: 'manage_payroll',
    component: PayrollScreen,
  },
  {
    name: 'PayrollRun',
    path: 'payroll/:runId',
    title: 'Payroll',
    permission: 'manage_payroll',
    component: PayrollRunScreen,
  },
  {name: 'OwnPayslips', path: 'payslips', title: 'Your payslips', component: OwnPayslipsScreen},
  {name: 'Payslip', path: 'payslips/:runId/:employeeId?', title: 'Payslip', component: PayslipScreen},
];
