import {describeDaysLeft} from './Deadline';
import {DeletionRequestRow} from './DeletionRequestRow';
import {CardList, EmptyView, QueryFallback, Screen, ScreenHeader, StatusBadge} from '../../components';
import {useNow} from '../../hooks/useNow';
import {useDeletionRequests} from '../../services/api/privacy';
import {OfflineNotice} from '../common/ConnectionBanner';

export function DeletionRequestsScreen({navigation}) {
  const nowMs = useNow();
  const query = useDeletionRequests();
  const renderBadge = ({status, dueAt}) =>
    status === 'open' ? (
      <StatusBadge label={describeDaysLeft(dueAt, nowMs)} tone="warning" />
    ) : (
      <StatusBadge label="Erased" tone="success" />
    );
  const emptyView = (
    <EmptyView
      icon="shield-check-outline"
      sideIcons={['card-account-details-outline', 'eraser']}
      title="No deletion requests"
      message="Staff ask from their own Settings. You can ask for a former member or a rejected applicant from their page."
    />
  );
  const header = (
    <>
      <ScreenHeader title="Deletion requests" />
      {query.data && <OfflineNotice activity="Seeing new requests" />}
    </>
  );
  return (
    <Screen isNarrow hasOwnList header={header}>
      <CardList
        items={query.data ?? []}
        renderRow={(request, onPress) => (
          <DeletionRequestRow request={request} trailing={renderBadge(request)} onPress={onPress} />
        )}
        getSectionTitle={request => (request.status === 'open' ? 'Open' : 'Done')}
        onPressItem={request => navigation.navigate('DeletionRequest', {requestId: request.id})}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
