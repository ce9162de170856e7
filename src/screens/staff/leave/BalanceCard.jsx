import {formatDays} from './leaveLabels';
import {Card, Figure, FigureRow, ProgressBar, Stack, Text} from '../../../components';

export function BalanceCard({balance: {year, allowance, approved, pending, remaining}}) {
  return (
    <Card gap="md">
      <Stack>
        <Text variant="caption">Annual leave left in {year}</Text>
        <Figure>{formatDays(remaining)}</Figure>
      </Stack>
      <ProgressBar progress={Math.max(Number(remaining), 0) / Math.max(Number(allowance), 1)} />
      <FigureRow
        figures={[
          {label: 'Allowance', text: formatDays(allowance)},
          {label: 'Approved', text: formatDays(approved)},
          {label: 'Waiting', text: formatDays(pending)},
        ]}
      />
    </Card>
  );
}
