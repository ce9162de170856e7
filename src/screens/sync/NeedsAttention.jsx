import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button, Columns, ConfirmSheet, Notice, RowGroup, Section, Stack, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {usePermission, useWorkspace} from '../../hooks/useWorkspace';
import {spacing} from '../../theme';
import {SaleRow} from '../common/SaleRows';

/** Why an entry cannot sync, with what the user can do about it. */
function Resolution({message, detail, onRetry, onDiscard}) {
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
          title="Discard this sale?"
          message="It will be deleted from this device, and will never count in your sales or stock."
          confirmLabel="Discard sale"
          isLoading={discard.isPending}
          error={discard.error}
          onConfirm={discard.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Stack>
  );
}

/** The refused `sales`, and the stored entries that cannot be read. */
export const NeedsAttention = observer(function NeedsAttention({sales}) {
  const navigation = useNavigation();
  const {queue} = useWorkspace();
  const {formatInstant} = useFormatters();
  return (
    <Section title="Needs attention">
      {sales.map(sale => (
        <RowGroup key={sale.id}>
          <SaleRow
            sale={sale}
            subtitle={formatInstant(sale.at, 'dayAndTime')}
            onPress={() => navigation.navigate('Receipt', {saleId: sale.id})}
          />
          <Resolution
            message="The server didn’t accept this sale"
            detail={sale.refusalMessage}
            onRetry={() => queue.retryItem(sale.id)}
            onDiscard={() => queue.discardItem(sale.id)}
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
