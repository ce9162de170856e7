import {useEffect, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {
  ErrorNotice,
  Field,
  FormField,
  FormSheet,
  ListRow,
  RowGroup,
  Section,
  showToast,
  Stepper,
  SwitchField,
  Text,
  TextButton,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useRefundPreview, useRefundSale} from '../../../services/api/sales';
import {PAYMENT_LABELS} from '../../../utils/receipt';
import {listRefundableQtys} from '../../../utils/refunds';
import {formatCount, joinParts} from '../../../utils/text';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {ReasonField} from '../../common/SuggestionField';
import {EarlierAttemptNotice} from '../EarlierAttemptNotice';
import {PaymentMethodField} from '../PaymentMethodField';

const FAULTY_REASON = 'Faulty';
const COMMON_REASONS = ['Changed their mind', FAULTY_REASON, 'Wrong item'];

function RefundLinesField({lines, maxQtys, value: qtys, onChange, error}) {
  const changeQty = (position, qty) =>
    onChange(qtys.map((oldQty, index) => (index === position ? qty : oldQty)));
  return (
    <Field error={error}>
      <Section title="Items" action={<TextButton label="Select all" onPress={() => onChange(maxQtys)} />}>
        <RowGroup>
          {lines.map(
            ({name}, position) =>
              maxQtys[position] > 0 && (
                <ListRow
                  key={position}
                  title={name}
                  subtitle={`Up to ${formatCount(maxQtys[position])}`}
                  trailing={
                    <Stepper
                      name={name}
                      value={qtys[position]}
                      max={maxQtys[position]}
                      onChange={qty => changeQty(position, qty)}
                    />
                  }
                />
              ),
          )}
        </RowGroup>
      </Section>
    </Field>
  );
}

export function RefundSheet({id, sale, onSaved, onClose}) {
  const {formatMoney} = useFormatters();
  const [maxQtys] = useState(() => listRefundableQtys(sale));
  const refundSale = useRefundSale();
  const isSingleUnit = maxQtys.reduce((sum, qty) => sum + qty) === 1;
  const form = useForm({
    defaultValues: {
      qtys: isSingleUnit ? maxQtys : maxQtys.map(() => 0),
      method: sale.payment,
      restock: true,
      reason: '',
    },
  });
  const isFaulty = useWatch({control: form.control, name: 'reason'}) === FAULTY_REASON;
  useEffect(() => {
    if (isFaulty) {
      form.setValue('restock', false);
    }
  }, [form, isFaulty]);
  const lines = useWatch({control: form.control, name: 'qtys'})
    .map((qty, position) => ({position, qty}))
    .filter(line => line.qty > 0);
  const submission = useFormSubmit(form, async ({method, restock, reason}) => {
    const {refunds} = await refundSale.mutateAsync({id, saleId: sale.id, lines, method, restock, reason});
    onSaved();
    showToast(`${formatMoney(refunds.find(refund => refund.id === id).total)} refunded`);
  });
  const savedRefund = sale.refunds?.find(refund => refund.id === id);
  const isSavedEarlier =
    !submission.isSubmitting && (savedRefund !== undefined || submission.submitError?.isIdConflict);
  const advice = savedRefund
    ? `${formatMoney(savedRefund.total)} was refunded.`
    : 'Check the receipt before you refund more.';
  const paymentTexts = sale.payments.map(
    ({method, amount}) => `${PAYMENT_LABELS[method]} ${formatMoney(amount)}`,
  );
  const preview = useRefundPreview(
    {saleId: sale.id, lines},
    {enabled: lines.length > 0 && !submission.isSubmitting},
  );

  return (
    <FormSheet
      title="Refund"
      form={form}
      submission={submission}
      submitLabel={preview.data ? `Refund ${formatMoney(preview.data.total)}` : 'Refund items'}
      variant="danger"
      outcome={isSavedEarlier && <EarlierAttemptNotice advice={advice} />}
      onClose={isSavedEarlier ? onSaved : onClose}>
      <OfflineNotice activity="A refund" />
      <FormField
        form={form}
        name="qtys"
        component={RefundLinesField}
        lines={sale.lines}
        maxQtys={maxQtys}
        validate={qtys => (qtys.some(qty => qty > 0) ? undefined : 'Choose what to refund.')}
      />
      {!submission.submitError && <ErrorNotice error={preview.error} onRetry={preview.refetch} />}
      <ReasonField form={form} suggestions={COMMON_REASONS} />
      <FormField
        form={form}
        name="restock"
        component={SwitchField}
        label="Put back into stock"
        hint="Turn this off if it can’t be sold again."
      />
      {sale.channel === 'online' ? (
        <Text variant="caption">Shoplark only records this. Return the money through your online shop.</Text>
      ) : (
        <Field
          label="Refund method"
          hint={paymentTexts.length > 1 ? `Paid by ${joinParts(paymentTexts)}` : undefined}>
          <FormField form={form} name="method" component={PaymentMethodField} label="Refund method" />
        </Field>
      )}
    </FormSheet>
  );
}
