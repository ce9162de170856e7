import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Animated, {FadeInUp} from 'react-native-reanimated';

import {Panel} from './Panel';
import {Divider, TableHeader, TableRow, TextButton} from '../../components';
import {useToday} from '../../hooks/useFormatters';
import {useOpenTab} from '../../hooks/useOpenTab';
import {useMembership} from '../../hooks/useWorkspace';
import {motionDurationMs, useLayout} from '../../theme';
import {formatRecentInstant} from '../../utils/dates';
import {joinParts} from '../../utils/text';
import {SaleRow, useSaleColumns} from '../common/SaleRows';

export function LatestSales({sales}) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {isWide} = useLayout();
  const {company, stores} = useMembership();
  const today = useToday();
  const formatTime = instant => formatRecentInstant(instant, today, company);
  const columns = useSaleColumns(formatTime);
  // Only a sale that arrives while the list is on screen slides in.
  const [initialSaleIds] = useState(() => sales.map(sale => sale.id));

  function renderSale(sale, index) {
    const openReceipt = () => navigation.navigate('Receipt', {saleId: sale.id});
    return (
      <Animated.View
        key={sale.id}
        entering={initialSaleIds.includes(sale.id) ? undefined : FadeInUp.duration(motionDurationMs)}>
        {(index > 0 || isWide) && <Divider />}
        {isWide ? (
          <TableRow columns={columns} item={sale} onPress={openReceipt} />
        ) : (
          <SaleRow
            sale={sale}
            subtitle={joinParts([formatTime(sale.at), stores.length > 1 ? sale.storeName : sale.cashierName])}
            onPress={openReceipt}
          />
        )}
      </Animated.View>
    );
  }

  return (
    <Panel
      title="Latest sales"
      action={
        sales.length > 0 && <TextButton label="See all" onPress={() => openTab('Sales', {view: 'history'})} />
      }
      isEmpty={sales.length === 0}
      emptyMessage="Sales show up here the moment they’re made.">
      {isWide && <TableHeader columns={columns} />}
      {sales.map(renderSale)}
    </Panel>
  );
}
