import {useForm} from 'react-hook-form';

import {ConfirmSheet, showToast} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useVoidSale} from '../../../services/api/sales';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {ReasonField} from '../../common/SuggestionField';

const COMMON_REASONS = ['Rung up by mistake', 'Changed their mind', 'Payment failed'];

export function VoidSheet({sale, onClose}) {
  const {formatMoney} = useFormatters();
  const voidSale = useVoidSale();
  const form = useForm({defaultValues: {reason: ''}});
  const {submitForm, submitError, isSubmitting} = useFormSubmit(form, async ({reason}) => {
    await voidSale.mutateAsync({saleId: sale.id, reason});
    onClose();
    showToast('Sale voided');
  });

  return (
    <ConfirmSheet
      title="Void this sale?"
      message={`${formatMoney(sale.total)} comes off today’s sales, and the items go back into stock. This can’t be undone.`}
      confirmLabel="Void sale"
      isLoading={isSubmitting}
      error={submitError}
      onConfirm={submitForm}
      onClose={onClose}>
      <OfflineNotice activity="Voiding a sale" />
      <ReasonField form={form} suggestions={COMMON_REASONS} />
    </ConfirmSheet>
  );
}
