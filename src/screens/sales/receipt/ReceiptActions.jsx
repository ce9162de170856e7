import {useReceipt} from './useReceipt';
import {Button} from '../../../components';
import {usePlatform} from '../../../platform';
import {formatReceiptText} from '../../../utils/receipt';
import {useShareText} from '../../common/useShareText';

/** Share and, where the device can, Print. `contentName` names `receipt` in a toast, and `title` in the share sheet. */
export function ShareAndPrintButtons({receipt, contentName, title = contentName}) {
  const {printReceipt} = usePlatform();
  const shareText = useShareText(contentName);
  return (
    <>
      <Button
        label="Share"
        icon="share-variant-outline"
        variant="secondary"
        flex={1}
        onPress={() => shareText({title, text: formatReceiptText(receipt)})}
      />
      {printReceipt && (
        <Button
          label="Print"
          icon="printer-outline"
          variant="secondary"
          flex={1}
          onPress={() => printReceipt(receipt)}
        />
      )}
    </>
  );
}

export function ReceiptActions({sale}) {
  const receipt = useReceipt(sale);
  return (
    <ShareAndPrintButtons receipt={receipt} contentName="Receipt" title={`Receipt ${sale.receiptCode}`} />
  );
}
