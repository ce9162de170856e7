import {View} from 'react-native';

import {describeTrend, getPeriodLabels} from './periodLabels';
import {useChargesTax} from './useChargesTax';
import {Figure, GradientCard, Icon, Row, Stack, Text} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {createStyles, radii} from '../../theme';
import {formatRecentInstant} from '../../utils/dates';

/** The period's total. Unless `isCurrent`, it says how old the figure is. `children` appear under it. */
export function RevenueCard({dashboard, isCurrent, children}) {
  const styles = useStyles();
  const {company} = useMembership();
  const {formatMoney} = useFormatters();
  const today = useToday();
  const labels = getPeriodLabels(dashboard, today);
  const trend = describeTrend(dashboard, labels);
  const title = useChargesTax() ? `${labels.title}, without tax` : labels.title;
  const total = formatMoney(dashboard.salesTotal);

  return (
    <GradientCard gap="md" style={styles.card}>
      <Stack>
        <Row canWrap gap="xs" justify="space-between">
          <Text variant="label" color="onFill">
            {title}
          </Text>
          <Row gap="xs" style={styles.freshness}>
            {isCurrent && <View style={styles.liveIndicator} />}
            <Text variant="badge" color="onFill">
              {isCurrent ? 'Live' : `As of ${formatRecentInstant(dashboard.generatedAt, today, company)}`}
            </Text>
          </Row>
        </Row>
        <View accessible role="status" aria-label={`${title}: ${total}`}>
          <Figure color="onFill">{total}</Figure>
        </View>
        <Row gap="xs">
          <Icon name={trend.icon} size={16} color="onFill" />
          <Text variant="caption" color="onFill">
            {trend.text}
          </Text>
        </Row>
      </Stack>
      {children}
    </GradientCard>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {flexGrow: 1, justifyContent: 'center'},
  freshness: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onFillShade,
  },
  liveIndicator: {width: 6, height: 6, borderRadius: 3, backgroundColor: colors.liveIndicator},
}));
