import {StaleDataNotice} from './StaleDataNotice';
import {Card, ErrorNotice, Figure, Row, Skeleton, Stack, Text, TrailingLayout} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {radii, useTheme} from '../../theme';
import {Amount} from '../common/Amount';

const BRACKET_COLORS = ['chartBar', 'chartAmber', 'chartOrange', 'chartRed', 'rose'];

/** The balance `name` of the balances `query`, by age. `describeBracket(bracket)` names each age. */
export function AgeingCard({title, query, name, describeBracket}) {
  const {colors} = useTheme();
  const {formatMoney} = useFormatters();
  if (query.data === undefined) {
    return query.error ? (
      <ErrorNotice error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton height={150} />
    );
  }
  const balance = query.data[name];
  const entries = balance.ageing
    .map((entry, index) => ({...entry, backgroundColor: colors[BRACKET_COLORS[index]]}))
    .filter(entry => entry.count > 0);
  return (
    <Card gap="md">
      <StaleDataNotice query={query} />
      <Stack>
        <Text variant="caption">{title}</Text>
        <Figure>{formatMoney(balance.total)}</Figure>
      </Stack>
      {entries.length > 0 && (
        <Row aria-hidden gap="xs">
          {entries.map(({bracket, total, backgroundColor}) => (
            <Stack
              key={bracket}
              flex={Number(total)}
              style={{minWidth: 8, height: 8, borderRadius: radii.pill, backgroundColor}}
            />
          ))}
        </Row>
      )}
      {entries.map(({bracket, total, backgroundColor}) => (
        <Row key={bracket} gap="sm">
          <Stack style={{width: 10, height: 10, borderRadius: 3, backgroundColor}} />
          <TrailingLayout trailing={<Amount value={total} />}>
            <Text>{describeBracket(bracket)}</Text>
          </TrailingLayout>
        </Row>
      ))}
    </Card>
  );
}
