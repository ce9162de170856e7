import {useState} from 'react';

import {ApprovalRow} from './ApprovalRow';
import {useApprovals} from './useApprovals';
import {
  CardList,
  EmptyView,
  QueryFallback,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import {usePermission} from '../../../hooks/useWorkspace';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {InviteButton} from '../invites/InviteButton';

const VIEW_OPTIONS = [
  {value: 'waiting', label: 'Waiting'},
  {value: 'decided', label: 'Decided'},
];

export function ApprovalsScreen() {
  const canHire = usePermission('manage_staff');
  const [view, setView] = useState('waiting');
  const isDecided = view === 'decided';
  const query = useApprovals({isDecided});

  const header = (
    <>
      <ScreenHeader title="Approvals" />
      <SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
      <ConnectionBanner />
    </>
  );
  const emptyView = (
    <EmptyView
      icon="account-check-outline"
      sideIcons={['beach', 'card-account-details-outline']}
      title={isDecided ? 'No decisions yet' : 'Nothing to approve'}
      message={
        canHire ? 'Applications and leave requests arrive here.' : 'Your team’s leave requests arrive here.'
      }>
      {canHire && <InviteButton />}
    </EmptyView>
  );

  return (
    <Screen isNarrow hasOwnList header={header}>
      <CardList
        items={query.data ?? []}
        renderRow={approval => <ApprovalRow approval={approval} />}
        getSectionTitle={approval => (approval.application ? 'Applications' : 'Leave requests')}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
