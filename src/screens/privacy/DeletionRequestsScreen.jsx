import {describeDaysLeft} from './Deadline';
import {
  CardList,
  EmptyView,
  IconTile,
  ListRow,
  QueryFallback,
  Screen,
  ScreenHeader,
  StatusBadge,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useDeletionRequests} from '../../services/api/privacy';
import {OfflineNotice} from '../common/ConnectionBanner';
import {ROLE_LABELS} from '../common/labels';

export function DeletionRequestRow({request, ...rowProps}) {
  const {formatInstant} = useFormatters();
  return (
    <ListRow
      leading={<IconTile icon="account-off-outline" tone="indigo" />}
      title={request.label}
      subtitle={`${ROLE_LABELS[request.role] ?? 'Applicant'} · requested ${formatInstant(request.requestedAt, 'day')}`}
      {...rowProps}
    />
  );
}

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
