import {Notice} from '../../../components';
import {formatPlural} from '../../../utils/text';

export function RefusedOrdersNotice({count, action}) {
  return (
    <Notice
      tone="danger"
      message={`${formatPlural(count, 'order was', 'orders were')} refused`}
      detail="The customer may have paid. Follow it up in your online shop."
      action={action}
    />
  );
}
