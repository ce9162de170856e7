import {useState} from 'react';

import {MOVE_KINDS} from './moveKinds';
import {MoveList} from './MoveList';
import {ChipGroup, EmptyView, Screen, ScreenHeader} from '../../components';
import {useStockMoves} from '../../services/api/stock';

const KIND_OPTIONS = [
  {value: null, label: 'All'},
  ...['receive', 'count', 'transfer', 'damage', 'sale', 'refund', 'void'].map(kind => ({
    value: kind,
    label: MOVE_KINDS[kind].label,
  })),
];

export function StockHistoryScreen({route}) {
  const [kind, setKind] = useState(null);
  const query = useStockMoves({kind, warehouseId: route.params?.warehouseId});
  const header = (
    <>
      <ScreenHeader title="Stock history" />
      <ChipGroup
        label="Kind of change"
        layout="scroll"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  const emptyView = (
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
