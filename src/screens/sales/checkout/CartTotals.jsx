import {observer} from 'mobx-react-lite';

import {Card, Figure, Row, Stack, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {isPositive, negateAmount} from '../../../utils/money';
import {LabeledAmount} from '../LabeledAmount';

export const CartTotals = observer(function CartTotals() {
  const {formatMoney} = useFormatters();
  const {subtotal, discount, addedTaxes, includedTaxes, total} = useWorkspace().cart.totals;
  const renderRow = ({label, amount}) => (
    <LabeledAmount key={label} label={label} value={formatMoney(amount)} />
  );
  return (
    <Card gap="xs">
      {(isPositive(discount) || addedTaxes.length > 0) && renderRow({label: 'Subtotal', amount: subtotal})}
      {isPositive(discount) && renderRow({label: 'Discounts', amount: negateAmount(discount)})}
      {addedTaxes.map(renderRow)}
      <Row gap="md">
        <Text variant="title">Total</Text>
        <Stack flex={1}>
          <Figure variant="title" align="right">
            {formatMoney(total)}
          </Figure>
        </Stack>
      </Row>
      {includedTaxes.map(renderRow)}
    </Card>
  );
});
