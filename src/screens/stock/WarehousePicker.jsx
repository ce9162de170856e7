import {useNavigation, useRoute} from '@react-navigation/native';

import {useOwnWarehouses} from './useWarehouses';
import {ScopePicker} from '../../components';
import {buildEntityOptions} from '../common/labels';

/** Return the route's `warehouseId` param, or undefined unless the member can see that warehouse. */
export function useWarehouseParam() {
  const {params} = useRoute();
  return useOwnWarehouses().find(({id}) => id === params?.warehouseId)?.id;
}

/** Sets the route's `warehouseId` param. With `isRequired`, "All warehouses" is not offered. */
export function WarehousePicker({warehouseId, isRequired = false}) {
  const navigation = useNavigation();
  const warehouses = useOwnWarehouses();
  return (
    <ScopePicker
      label="Warehouse"
      options={buildEntityOptions(warehouses, isRequired ? undefined : 'All warehouses')}
      value={warehouseId ?? null}
      onChange={id => navigation.setParams({warehouseId: id ?? undefined})}
    />
  );
}
