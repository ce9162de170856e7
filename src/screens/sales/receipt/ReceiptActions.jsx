import {Button, showToast} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {usePlatform} from '../../../platform';
import {buildReceipt, formatReceiptText} from '../../../utils/receipt';

/** Share and, where the device can, Print. */
export function ReceiptActions({sale, flex}) {
  const {shareText, printReceipt} = usePlatform();
  const receipt = buildReceipt(sale, useMembership().company);

  async function shareReceipt() {
    try {
      const outcome = await shareText({
        title: `Receipt ${sale.receiptCode}`,
        text: formatReceiptText(receipt),
      });
      if (outcome === 'copied') {
        showToast('Receipt copied. Paste it into a message.');
      }
    } catch {
      showToast('The receipt couldn’t be shared.', 'danger');
    }
  }

  return (
    <>
      <Button
        label="Share"
        icon="share-variant-outline"
        variant="secondary"
        flex={flex}
        onPress={shareReceipt}
      />
      {printReceipt && (
        <Button
          label="Print"
          icon="printer-outline"
          variant="secondary"
          flex={flex}
          onPress={() => printReceipt(receipt)}
        />
      )}
    </>
  );
}
