import {ChoiceTile, Row} from '../../components';
import {PAYMENT_METHODS} from '../common/labels';

const STORE_PAYMENT_METHODS = ['cash', 'card', 'other'];

export function PaymentMethodField({label = 'Payment method', value, onChange}) {
  return (
    <Row gap="sm" align="stretch" role="radiogroup" aria-label={label}>
      {STORE_PAYMENT_METHODS.map(method => (
        <ChoiceTile
          key={method}
          {...PAYMENT_METHODS[method]}
          isSelected={value === method}
          onPress={() => onChange(method)}
        />
      ))}
    </Row>
  );
}
