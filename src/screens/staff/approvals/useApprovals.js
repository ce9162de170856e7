import {usePermission} from '../../../hooks/useWorkspace';
import {useApplications} from '../../../services/api/applications';
import {useLeaveRequests} from '../../../services/api/leave';

const DECIDED_STATUSES = ['approved', 'rejected'];

/** Return one paged query of what the user decides: entry applications, then leave requests. */
export function useApprovals({isDecided}) {
  const canHire = usePermission('manage_staff');
  const applicationsQuery = useApplications(isDecided ? DECIDED_STATUSES : ['submitted'], {enabled: canHire});
  const leaveQuery = useLeaveRequests({
    isSupervised: true,
    status: isDecided ? DECIDED_STATUSES : ['pending'],
  });
  const queries = canHire ? [applicationsQuery, leaveQuery] : [leaveQuery];

  function listApprovals() {
    const applications = applicationsQuery.data ?? [];
    const leaveRequests = applicationsQuery.hasNextPage ? [] : leaveQuery.data;
    return [
      ...applications.map(application => ({id: application.id, application})),
      ...leaveRequests.map(leaveRequest => ({id: leaveRequest.id, leaveRequest})),
    ];
  }

  return {
    ...(queries.find(query => query.error) ?? queries.find(query => query.hasNextPage) ?? leaveQuery),
    data: queries.every(query => query.data) ? listApprovals() : undefined,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
