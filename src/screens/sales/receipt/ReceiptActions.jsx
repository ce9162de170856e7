import {Button} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {usePlatform} from '../../../platform';
import {buildReceipt, formatReceiptText} from '../../../utils/receipt';
import {useShareText} from '../../common/useShareText';

/** Share and, where the device can, Print. */
export function ReceiptActions({sale, flex}) {
  const {printReceipt} = usePlatform();
  const shareText = useShareText('Receipt');
  const receipt = buildReceipt(sale, useMembership().company);

  const shareReceipt = () =>
    shareText({title: `Receipt ${sale.receiptCode}`, text: formatReceiptText(receipt)});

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
