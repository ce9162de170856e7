import {useEffect} from 'react';

import {ApplicationRow} from './ApplicationRow';
import {usePermission} from '../../../hooks/useWorkspace';
import {useApplications} from '../../../services/api/applications';
import {useLeaveRequests} from '../../../services/api/leave';
import {LeaveRow} from '../leave/LeaveRow';

/** Return one paged query of what the user decides: entry applications, then leave requests. */
export function useApprovals({isDecided}) {
  const canHire = usePermission('manage_staff');
  const applicationsQuery = useApplications(isDecided ? ['approved', 'rejected'] : ['submitted'], {
    enabled: canHire,
  });
  const leaveQuery = useLeaveRequests({isSupervised: true, status: isDecided ? undefined : 'pending'});
  const queries = canHire ? [applicationsQuery, leaveQuery] : [leaveQuery];
  const leaveStatuses = isDecided ? ['approved', 'rejected'] : ['pending'];

  const applications = (applicationsQuery.data ?? []).map(application => ({id: application.id, application}));
  const leave = (leaveQuery.data ?? [])
    .filter(({status}) => leaveStatuses.includes(status))
    .map(leaveRequest => ({id: leaveRequest.id, leaveRequest}));

  // Pending requests come first, so the first decided one can be on a later page.
  const {data: loadedLeave, hasNextPage, fetchNextPage} = leaveQuery;
  const needsNextPage = leave.length === 0 && hasNextPage;
  useEffect(() => {
    if (needsNextPage) {
      fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage, loadedLeave]);

  return {
    ...(queries.find(query => query.error) ?? queries.find(query => query.hasNextPage) ?? leaveQuery),
    data:
      queries.every(query => query.data) && !needsNextPage
        ? [...applications, ...(applicationsQuery.hasNextPage ? [] : leave)]
        : undefined,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

export function ApprovalRow({approval: {application, leaveRequest}}) {
  return application ? (
    <ApplicationRow application={application} />
  ) : (
    <LeaveRow request={leaveRequest} showsPerson />
  );
}
