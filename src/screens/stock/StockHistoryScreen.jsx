import {useState} from 'react';

import {MOVE_KINDS} from './moveKinds';
import {MoveList} from './MoveList';
import {useWarehouseParam, WarehousePicker} from './WarehousePicker';
import {ChipGroup, EmptyView, NoResultsView, Screen, ScreenHeader} from '../../components';
import {useStockMoves} from '../../services/api/stock';
import {useLayout} from '../../theme';
import {ConnectionBanner} from '../common/ConnectionBanner';

const KIND_OPTIONS = [
  {value: null, label: 'All'},
  ...Object.entries(MOVE_KINDS).map(([value, {label}]) => ({value, label})),
];

export function StockHistoryScreen() {
  const {isPhone} = useLayout();
  const warehouseId = useWarehouseParam();
  const [kind, setKind] = useState(null);
  const query = useStockMoves({kind, warehouseId});
  const header = (
    <>
      <ScreenHeader title="Stock history" eyebrow={<WarehousePicker warehouseId={warehouseId} />} />
      <ConnectionBanner />
      <ChipGroup
        label="Kind of change"
        layout={isPhone ? 'scroll' : 'wrap'}
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  const emptyView = kind ? (
    <NoResultsView
      message="There’s no change of this kind."
      clearLabel="Show all changes"
      onClear={() => setKind(null)}
    />
  ) : (
    <EmptyView
      icon="history"
      sideIcons={['truck-outline', 'clipboard-check-outline']}
      title="Nothing here yet"
      message="Every change to your stock is listed here, with who made it and why."
    />
  );
  return (
    <Screen hasOwnList header={header}>
      <MoveList query={query} showsProduct emptyView={emptyView} />
    </Screen>
  );
}
