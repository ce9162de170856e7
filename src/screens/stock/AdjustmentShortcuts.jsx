import {useNavigation} from '@react-navigation/native';

import {ADJUSTMENT_KINDS, MOVE_KINDS} from './moveKinds';
import {ShortcutRow, ShortcutTile} from '../../components';
import {useMembership, usePermission} from '../../hooks/useWorkspace';

/** Starts a stock adjustment, prefilled with `productId` and `warehouseId` if they are given. */
export function AdjustmentShortcuts({productId, warehouseId, flex}) {
  const navigation = useNavigation();
  const {warehouses} = useMembership();
  if (!usePermission('adjust_stock')) {
    return null;
  }
  const kinds = Object.keys(ADJUSTMENT_KINDS).filter(kind => kind !== 'transfer' || warehouses.length > 1);
  return (
    <ShortcutRow flex={flex}>
      {kinds.map(kind => (
        <ShortcutTile
          key={kind}
          {...MOVE_KINDS[kind]}
          label={ADJUSTMENT_KINDS[kind].shortcut}
          onPress={() => navigation.navigate('Adjustment', {kind, productId, warehouseId})}
        />
      ))}
    </ShortcutRow>
  );
}
