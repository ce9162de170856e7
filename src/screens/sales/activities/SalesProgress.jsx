import {describeTiming} from './activityState';
import {ProgressBar, Row, Stack, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useNow} from '../../../hooks/useNow';
import {formatCount} from '../../../utils/text';

/** Sold against the cap, and the time left. */
export function SalesProgress({activity}) {
  const {formatInstant} = useFormatters();
  const {sold, cap, status} = activity;
  return (
    <Stack gap="sm">
      <ProgressBar progress={cap ? sold / cap : 0} />
      <Row canWrap gap="sm" justify="space-between">
        <Text variant="label">
          {status === 'draft' ? 'Continue editing' : `${formatCount(sold)} of ${formatCount(cap)} sold`}
        </Text>
        <Text variant="caption">{describeTiming(activity, useNow(), formatInstant)}</Text>
      </Row>
    </Stack>
  );
}
