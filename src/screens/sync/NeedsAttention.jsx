import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {getSnapshot} from 'mobx-state-tree';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {QueueItemRow} from './QueueItemRow';
import {Button, Columns, ConfirmSheet, Notice, RowGroup, Section, Stack, Text} from '../../components';
import {usePermission, useWorkspace} from '../../hooks/useWorkspace';
import {spacing} from '../../theme';
import {getItemNoun} from '../../utils/queueItems';

/** Why an entry cannot sync, with what the user can do about it. */
function Resolution({noun = 'sale', message, detail, onRetry, onDiscard}) {
  const canDiscard = usePermission('void_sales');
  const discard = useMutation({mutationFn: onDiscard});
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Stack gap="md" style={styles.resolution}>
      <Notice tone="danger" message={message} detail={detail} />
      <Columns>
        {canDiscard && <Button label="Discard" variant="destructive" onPress={() => setIsConfirming(true)} />}
        <Button label="Try again" variant="secondary" onPress={onRetry} />
      </Columns>
      {!canDiscard && (
        <Text variant="caption">If it still won’t sync, ask a manager to sign in on this device.</Text>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Discard this ${noun}?`}
          message={`It will be deleted from this device, and will never count in ${noun === 'sale' ? 'your sales or stock' : 'anyone’s hours'}.`}
          confirmLabel={`Discard ${noun}`}
          isLoading={discard.isPending}
          error={discard.error}
          onConfirm={discard.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}

/** The refused items, and the stored entries that cannot be read. */
export const NeedsAttention = observer(function NeedsAttention() {
  const {queue} = useWorkspace();
  return (
    <Section title="Needs attention">
      {queue.refusedItems
        .map(item => getSnapshot(item))
        .map(item => (
          <RowGroup key={item.id}>
            <QueueItemRow item={item} />
            <Resolution
              noun={getItemNoun([item])}
              message={`The server didn’t accept this ${getItemNoun([item])}`}
              detail={item.refusal.message}
              onRetry={() => queue.retryItem(item.id)}
              onDiscard={() => queue.discardItem(item.id)}
            />
          </RowGroup>
        ))}
      {queue.unreadableKeys.map(key => (
        <RowGroup key={key}>
          <Resolution
            message="A sale saved on this device can’t be read"
            detail="It hasn’t been deleted, and your other sales aren’t affected."
            onRetry={queue.reloadQueue}
            onDiscard={() => queue.discardUnreadableKey(key)}
          />
        </RowGroup>
      ))}
    </Section>
  );
});

const styles = StyleSheet.create({
  resolution: {padding: spacing.lg},
});
