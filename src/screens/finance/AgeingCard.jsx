import {Card, Figure, Row, Stack, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {radii, useTheme} from '../../theme';
import {Amount} from '../common/Amount';

const BRACKET_COLORS = ['chartBar', 'warning', 'indigo', 'rose', 'danger'];

/** A balance with its amounts by age. `describeBracket(bracket)` names each age. */
export function AgeingCard({title, balance, describeBracket}) {
  const {colors} = useTheme();
  const {formatMoney} = useFormatters();
  const entries = balance.ageing
    .map((entry, index) => ({...entry, backgroundColor: colors[BRACKET_COLORS[index]]}))
    .filter(entry => entry.count > 0);
  return (
    <Card gap="md">
      <Stack>
        <Text variant="caption">{title}</Text>
        <Figure>{formatMoney(balance.total)}</Figure>
      </Stack>
      <Row aria-hidden gap="xs">
        {entries.map(({bracket, total, backgroundColor}) => (
          <Stack
            key={bracket}
            flex={Number(total)}
            style={{minWidth: 8, height: 8, borderRadius: radii.pill, backgroundColor}}
          />
        ))}
      </Row>
      {entries.map(({bracket, total, backgroundColor}) => (
        <Row key={bracket} gap="sm">
          <Stack style={{width: 10, height: 10, borderRadius: 3, backgroundColor}} />
          <Stack flex={1}>
            <Text>{describeBracket(bracket)}</Text>
          </Stack>
          <Amount value={total} />
        </Row>
      ))}
    </Card>
  );
}
