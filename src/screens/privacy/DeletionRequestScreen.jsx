import {Deadline} from './Deadline';
import {DeletionRequestRow} from './DeletionRequestRow';
import {HeldDataSections} from './HeldDataSections';
import {
  ActionSheet,
  EmptyView,
  Notice,
  QueryFallback,
  RowGroup,
  Screen,
  ScreenHeader,
  SheetButton,
  Stack,
  StatusBadge,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {erasePersonNow, useDeletionMutation, useDeletionRequest} from '../../services/api/privacy';
import {spacing} from '../../theme';
import {formatMinutes} from '../../utils/dates';
import {getAccessibleData} from '../../utils/queries';
import {OfflineNotice} from '../common/ConnectionBanner';
import {DetailSkeleton} from '../common/Skeletons';

const TITLE = 'Deletion request';

export function DeletionRequestScreen({route}) {
  const {requestId} = route.params;
  const {formatInstant} = useFormatters();
  const query = useDeletionRequest(requestId);
  const erasePerson = useDeletionMutation(erasePersonNow);
  const request = getAccessibleData(query);
  if (request === undefined) {
    return (
      <Screen isNarrow header={<ScreenHeader title={TITLE} />}>
        {query.error?.status === 404 ? (
          <EmptyView
            icon="account-check-outline"
            tone="success"
            title="No such request"
            message="It has been cancelled, so there’s nothing to erase."
          />
        ) : (
          <QueryFallback query={query} skeleton={<DetailSkeleton />} />
        )}
      </Screen>
    );
  }

  const isOpen = request.status === 'open';
  const renderErasureSheet = closeSheet => (
    <ActionSheet
      title="Erase this data now?"
      message="The personal details and photos are gone for good, and the request can no longer be cancelled."
      confirmLabel="Erase for good"
      onConfirm={() => erasePerson.mutateAsync({requestId})}
      onClose={closeSheet}
    />
  );

  return (
    <Screen
      isNarrow
      header={
        <ScreenHeader title={TITLE}>
          {isOpen ? <StatusBadge label="Open" tone="warning" /> : <StatusBadge label="Done" tone="success" />}
        </ScreenHeader>
      }
      footer={isOpen && <SheetButton label="Erase now" variant="danger" renderSheet={renderErasureSheet} />}
      onRefresh={query.refetch}>
      {isOpen && <OfflineNotice activity="Erasing" />}
      <RowGroup>
        <DeletionRequestRow request={request} />
        <Stack style={{padding: spacing.lg}}>
          {isOpen ? (
            <Deadline
              dueAt={request.dueAt}
              caption={`Erased automatically by ${formatInstant(request.dueAt, 'day')}`}
            />
          ) : (
            <Notice
              tone="success"
              message={`Erased on ${formatInstant(request.completedAt, 'dateAndTime')}`}
            />
          )}
        </Stack>
      </RowGroup>
      {isOpen && request.unpaidMinutes > 0 && (
        <Notice
          tone="warning"
          message={`${formatMinutes(request.unpaidMinutes)} of work hasn’t been paid yet`}
          detail="It stays on the payroll, without the name."
        />
      )}
      <HeldDataSections heldData={request} erasedTitle={isOpen ? undefined : 'Erased'} />
    </Screen>
  );
}
