import {useState} from 'react';

import {ApplicationRow} from './ApplicationRow';
import {
  CardList,
  EmptyView,
  QueryFallback,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SheetButton,
} from '../../../components';
import {useApplications} from '../../../services/api/applications';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {NewInviteSheet} from '../invites/NewInviteSheet';

const VIEWS = [
  {value: 'waiting', label: 'Waiting', statuses: ['submitted'], emptyTitle: 'Nothing to approve'},
  {value: 'decided', label: 'Decided', statuses: ['approved', 'rejected'], emptyTitle: 'No decisions yet'},
];

export function ApprovalsScreen() {
  const [viewValue, setViewValue] = useState(VIEWS[0].value);
  const view = VIEWS.find(({value}) => value === viewValue);
  const query = useApplications(view.statuses);

  const header = (
    <>
      <ScreenHeader title="Approvals" />
      <SegmentedControl label="Show" options={VIEWS} value={viewValue} onChange={setViewValue} />
      <ConnectionBanner />
    </>
  );
  const emptyView = (
    <EmptyView
      icon="account-check-outline"
      sideIcons={['ticket-confirmation-outline', 'card-account-details-outline']}
      title={view.emptyTitle}
      message="People you invite send their applications here.">
      <SheetButton
        label="Invite someone"
        icon="plus"
        renderSheet={closeSheet => <NewInviteSheet onClose={closeSheet} />}
      />
    </EmptyView>
  );

  return (
    <Screen isNarrow hasOwnList header={header}>
      <CardList
        items={query.data ?? []}
        renderRow={application => <ApplicationRow application={application} />}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
