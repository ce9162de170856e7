import {useNavigation, useRoute} from '@react-navigation/native';

import {useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {getRange, parseRange} from '../../utils/dateRanges';
import {buildEntityOptions} from '../common/labels';

/** Return the route's `range`, by default this month, its `storeId`, and the props of their pickers. */
export function useFinanceParams() {
  const navigation = useNavigation();
  const params = useRoute().params ?? {};
  const {stores} = useMembership();
  const today = useToday();
  const range = parseRange(params) ?? getRange('month', today);
  const storeId = stores.find(({id}) => id === params.storeId)?.id;
  return {
    range,
    storeId,
    rangePickerProps: {range, onChange: navigation.setParams},
    storePickerProps: {
      label: 'Store',
      options: buildEntityOptions(stores, 'All stores'),
      value: storeId ?? null,
      onChange: value => navigation.setParams({storeId: value ?? undefined}),
    },
  };
}
