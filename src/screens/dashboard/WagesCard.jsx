import {useNavigation} from '@react-navigation/native';

import {getPeriodLabels} from './periodLabels';
import {IconTile, ListRow, RowGroup, Skeleton} from '../../components';
import {useToday} from '../../hooks/useFormatters';
import {useWages} from '../../services/api/payroll';
import {calculatePercent} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {Amount} from '../common/Amount';

const CARD_HEIGHT = 78;

/** The wages of the dashboard's period so far, as a share of its sales. */
export function WagesCard({dashboard, store}) {
  const navigation = useNavigation();
  const {wagesTitle} = getPeriodLabels(dashboard, useToday());
  const {data, error} = useWages({from: dashboard.buckets[0].date, to: dashboard.today, storeId: store?.id});
  if (data === undefined && error === null) {
    return <Skeleton height={CARD_HEIGHT} />;
  }
  const percent = data && calculatePercent(data.wages, dashboard.salesTotal);
  const share = percent === null ? 'No sales to compare with yet' : `${formatCount(percent ?? 0)}% of sales`;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="cash-multiple" tone="teal" />}
        title={wagesTitle}
        subtitle={error ? 'Not available right now' : share}
        trailing={error ? undefined : <Amount value={data.wages} />}
        style={{minHeight: CARD_HEIGHT - 2}}
        onPress={() => navigation.navigate('Payroll')}
      />
    </RowGroup>
  );
}
