import {ApplicationRow} from './ApplicationRow';
import {LeaveRow} from '../leave/LeaveRow';

/** One item of `useApprovals`. */
export function ApprovalRow({approval: {application, leaveRequest}}) {
  return application ? (
    <ApplicationRow application={application} />
  ) : (
    <LeaveRow request={leaveRequest} showsPerson />
  );
}
