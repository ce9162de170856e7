import {useNavigation} from '@react-navigation/native';

import {IconTile, RowGroup, Skeleton} from '../../components';
import {useWages} from '../../services/api/payroll';
import {calculatePercent} from '../../utils/money';
import {formatCount} from '../../utils/text';
import {AmountRow} from '../common/Amount';

const CARD_HEIGHT = 78;

/** The wages of the dashboard's period so far, as a share of its sales. */
export function WagesCard({dashboard, store}) {
  const navigation = useNavigation();
  const {data, error} = useWages({from: dashboard.buckets[0].date, to: dashboard.today, storeId: store?.id});
  if (data === undefined && error === null) {
    return <Skeleton height={CARD_HEIGHT} />;
  }
  const percent = data && calculatePercent(data.wages, dashboard.salesTotal);
  const share = percent === null ? 'No sales to compare with yet' : `${formatCount(percent ?? 0)}% of sales`;
  return (
    <RowGroup>
      <AmountRow
        leading={<IconTile icon="cash-multiple" tone="teal" />}
        title="Wages so far"
        subtitle={error ? 'Not available right now' : share}
        amount={error ? undefined : data.wages}
        style={{minHeight: CARD_HEIGHT - 2}}
        onPress={() => navigation.navigate('Payroll')}
      />
    </RowGroup>
  );
}
