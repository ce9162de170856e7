import {useQuery} from '@tanstack/react-query';

import {useWorkspace} from '../../hooks/useWorkspace';

function hasTaxedProduct(catalog) {
  return catalog.products.some(product => product.taxRate);
}

/** Return whether receipts contain tax, so that their totals differ from the dashboard's income. */
export function useChargesTax() {
  const {queryOptions} = useWorkspace().catalogSync;
  return useQuery({...queryOptions, select: hasTaxedProduct, refetchOnMount: false}).data ?? false;
}
