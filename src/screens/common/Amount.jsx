import {Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';

/** An amount in the company's currency, for the end of a row. */
export function Amount({value, ...textProps}) {
  return (
    <Text variant="strong" isTabular {...textProps}>
      {useFormatters().formatMoney(value)}
    </Text>
  );
}
