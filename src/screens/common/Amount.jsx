import {Row, RowFrame, Stack, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';

/** An amount in the company's currency, for the end of a row. */
export function Amount({value, ...textProps}) {
  return (
    <Text variant="strong" isTabular {...textProps}>
      {useFormatters().formatMoney(value)}
    </Text>
  );
}

/** Like a ListRow that ends in `amount`, but a long amount moves under the title and squeezes no text. */
export function AmountRow({
  leading,
  title,
  amount,
  amountColor,
  subtitle,
  trailing,
  children,
  ...frameProps
}) {
  return (
    <RowFrame {...frameProps}>
      {leading}
      <Stack flex={1}>
        <Row canWrap justify="space-between" style={{columnGap: spacing.md}}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {amount !== undefined && <Amount value={amount} color={amountColor} style={{marginLeft: 'auto'}} />}
        </Row>
        <Row gap="md" justify="space-between">
          <Text variant="caption">{subtitle}</Text>
          {trailing}
        </Row>
        {children}
      </Stack>
    </RowFrame>
  );
}
