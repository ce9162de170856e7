import {useNavigation} from '@react-navigation/native';

import {PAYABLE_KINDS, selectPayableBadge} from './payableLabels';
import {PayableSheet} from './PayableSheet';
import {PaymentSheet} from './PaymentSheet';
import {
  ActionSheet,
  Card,
  Columns,
  DetailRow,
  EmptyView,
  Figure,
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  QueryFallback,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SheetButton,
  showToast,
  Stack,
  StatusBadge,
  Text,
  TextButton,
} from '../../../components';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {
  deletePayable,
  undoPayablePayment,
  usePayable,
  usePayableMutation,
} from '../../../services/api/finance';
import {formatLocalDate} from '../../../utils/dates';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {StaleDataNotice} from '../StaleDataNotice';

function PaymentRow({payment}) {
  const amount = useFormatters().formatMoney(payment.amount);
  const undoPayment = usePayableMutation(undoPayablePayment);
  const renderUndoSheet = closeSheet => (
    <ActionSheet
      title="Undo this payment?"
      message={`You’ll owe the ${amount} again.`}
      confirmLabel="Undo payment"
      onConfirm={() => undoPayment.mutateAsync(payment).then(() => showToast('Payment undone'))}
      onClose={closeSheet}
    />
  );
  return (
    <ListRow
      leading={<IconTile icon="check" tone="success" />}
      title={amount}
      subtitle={formatLocalDate(payment.date)}
      trailing={
        <SheetButton
          component={TextButton}
          label="Undo"
          aria-label={`Undo the payment of ${amount}`}
          renderSheet={renderUndoSheet}
        />
      }
    />
  );
}

function DeletePayableButton({payable}) {
  const navigation = useNavigation();
  const removePayable = usePayableMutation(deletePayable);

  async function confirmDeletion() {
    await removePayable.mutateAsync(payable);
    showToast('Bill deleted');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const renderSheet = closeSheet => (
    <ActionSheet
      title="Delete this bill?"
      message="It’s removed from what you owe, and from the statement."
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={closeSheet}
    />
  );
  return (
    <SheetButton
      label="Delete bill"
      icon="trash-can-outline"
      component={IconButton}
      variant="destructive"
      renderSheet={renderSheet}
    />
  );
}

function OutstandingCard({payable}) {
  const {formatMoney} = useFormatters();
  const today = useToday();
  const {supplier, amount, paidAmount, outstanding, status, payments} = payable;
  return (
    <Card gap="md">
      <Stack>
        <Text variant="heading">{supplier}</Text>
        <Figure>{formatMoney(status === 'open' ? outstanding : amount)}</Figure>
        <Row canWrap gap="sm" justify="space-between">
          <Text variant="caption">
            {status === 'open' ? `Left to pay of ${formatMoney(amount)}` : 'Paid in full'}
          </Text>
          <StatusBadge {...selectPayableBadge(payable, today)} />
        </Row>
      </Stack>
      {payments.length > 0 && <ProgressBar progress={Number(paidAmount) / Number(amount)} />}
    </Card>
  );
}

function PayableDetails({payable}) {
  const {stores} = useMembership();
  const {kind, storeId, note, billDate, dueDate, payments} = payable;
  return (
    <>
      <OutstandingCard payable={payable} />
      <RowGroup>
        <DetailRow label="Due date" value={formatLocalDate(dueDate)} />
        <DetailRow label="Bill date" value={formatLocalDate(billDate)} />
        <DetailRow label="For" value={PAYABLE_KINDS[kind].label} />
        {storeId && <DetailRow label="Store" value={stores.find(({id}) => id === storeId)?.name} />}
        {note && <DetailRow label="Note" value={note} />}
      </RowGroup>
      {payments.length > 0 && (
        <Section title="Payments">
          <RowGroup>
            {payments.map(payment => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function PayableFallback({query}) {
  return query.error?.status === 404 ? (
    <EmptyView
      icon="file-document-remove-outline"
      title="This bill was deleted"
      message="It no longer counts toward what you owe."
    />
  ) : (
    <QueryFallback query={query} />
  );
}

export function PayableScreen({route}) {
  const query = usePayable(route.params.payableId);
  const payable = query.error?.isRefusal ? undefined : query.data;
  const header = (
    <>
      <ScreenHeader title="Bill">
        {payable?.payments.length === 0 && <DeletePayableButton payable={payable} />}
        {payable && (
          <SheetButton
            component={IconButton}
            icon="pencil-outline"
            label="Edit bill"
            renderSheet={closeSheet => <PayableSheet payable={payable} onClose={closeSheet} />}
          />
        )}
      </ScreenHeader>
      <ConnectionBanner />
    </>
  );
  const footer = payable?.status === 'open' && (
    <Columns>
      <SheetButton
        label="Pay part"
        variant="secondary"
        renderSheet={closeSheet => <PaymentSheet payable={payable} onClose={closeSheet} />}
      />
      <SheetButton
        label="Mark paid"
        renderSheet={closeSheet => <PaymentSheet payable={payable} isInFull onClose={closeSheet} />}
      />
    </Columns>
  );
  return (
    <Screen isNarrow header={header} footer={footer} onRefresh={query.refetch}>
      {payable && <StaleDataNotice query={query} />}
      {payable ? <PayableDetails payable={payable} /> : <PayableFallback query={query} />}
    </Screen>
  );
}
