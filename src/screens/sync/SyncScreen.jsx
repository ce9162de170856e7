import {observer} from 'mobx-react-lite';
import {getSnapshot} from 'mobx-state-tree';

import {NeedsAttention} from './NeedsAttention';
import {QueueItemRow} from './QueueItemRow';
import {
  Button,
  Card,
  CardList,
  describeError,
  EmptyView,
  Notice,
  ProgressBar,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useWorkspace} from '../../hooks/useWorkspace';
import {getItemNoun} from '../../utils/queueItems';
import {formatPlural} from '../../utils/text';

function describeProgress(queue, connection) {
  if (!connection.isDeviceOnline) {
    return 'You’re offline. Everything is safe on this device, and will sync when you’re back online.';
  }
  return queue.retryError
    ? `${describeError(queue.retryError).replace(/\.$/, '')}. Shoplark keeps trying.`
    : 'Syncing…';
}

const SyncProgress = observer(function SyncProgress() {
  const {connection} = useAppStore();
  const {queue} = useWorkspace();
  const totalCount = queue.sentCount + queue.pendingItems.length;
  return (
    <Card gap="md">
      <Stack>
        <Text variant="heading">{`${queue.sentCount} of ${formatPlural(totalCount, getItemNoun(queue.pendingItems))} synced`}</Text>
        <Text variant="caption">{describeProgress(queue, connection)}</Text>
      </Stack>
      <ProgressBar label="Sync progress" progress={queue.sentCount / totalCount} />
      {connection.isDeviceOnline && (
        <Button label="Sync now" icon="sync" isLoading={queue.isReplaying} onPress={queue.replayQueue} />
      )}
    </Card>
  );
});

export const SyncScreen = observer(function SyncScreen() {
  const {queue} = useWorkspace();
  const hasProblems = queue.attentionCount > 0 || queue.isStorageUnreadable;

  const listHeader = (
    <>
      {queue.isStorageUnreadable && (
        <Notice
          tone="danger"
          message="This device’s storage can’t be read"
          detail="Nothing has been deleted. Free up some space or restart the device, then try again."
          action={{label: 'Retry', onPress: queue.reloadQueue}}
        />
      )}
      {queue.attentionCount > 0 && <NeedsAttention />}
      {queue.pendingItems.length > 0 && <SyncProgress />}
    </>
  );

  return (
    <Screen isNarrow hasOwnList header={<ScreenHeader title="Sync" />}>
      <CardList
        header={listHeader}
        items={queue.pendingItems.map(item => ({...getSnapshot(item), refusal: null}))}
        renderRow={item => <QueueItemRow item={item} />}
        onRefresh={queue.replayQueue}
        emptyView={
          hasProblems ? null : (
            <EmptyView
              icon="cloud-check-outline"
              tone="success"
              title="Everything is synced"
              message="Without a connection, sales and clock times wait here until they reach the server."
            />
          )
        }
      />
    </Screen>
  );
});
