import {ProgressBar, Row, Stack, Text} from '../../components';
import {useNow} from '../../hooks/useNow';
import {formatPlural} from '../../utils/text';

const DAY_MS = 24 * 60 * 60_000;
const DELETION_PERIOD_DAYS = 30;

function countDaysLeft(dueAt, nowMs) {
  return Math.min(Math.max(Math.ceil((Date.parse(dueAt) - nowMs) / DAY_MS), 0), DELETION_PERIOD_DAYS);
}

export function describeDaysLeft(dueAt, nowMs) {
  return `${formatPlural(countDaysLeft(dueAt, nowMs), 'day')} left`;
}

/** How much of a deletion's 30 days has passed. `caption` says what happens at `dueAt`. */
export function Deadline({dueAt, caption}) {
  const nowMs = useNow();
  return (
    <Stack gap="md">
      <ProgressBar progress={1 - countDaysLeft(dueAt, nowMs) / (DELETION_PERIOD_DAYS + 1)} />
      <Row gap="xs" canWrap justify="space-between">
        <Text variant="caption">{caption}</Text>
        <Text variant="label" color="heading" isTabular>
          {describeDaysLeft(dueAt, nowMs)}
        </Text>
      </Row>
    </Stack>
  );
}
