import {QUERY_ROOTS, STOCK_QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';
import {useApiQuery} from './useApiQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

const IMPORT_TIMEOUT_MS = 180_000;
// The server refuses a larger body in mid-upload, which a device may report as a lost connection.
export const MAX_IMPORT_MEGABYTES = 15;

/** @returns {Promise<Schemas['ImportResponse']>} */
export function importProducts(http, {file, warehouseId, mapping, replacesStock, dryRun}) {
  const form = new FormData();
  Object.entries({warehouseId, mapping: JSON.stringify(mapping), replacesStock, dryRun}).forEach(
    ([name, value]) => form.append(name, String(value)),
  );
  form.append('file', file);
  return http.post('/product-imports', form, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: IMPORT_TIMEOUT_MS,
  });
}

/** `options.documentId` stands for `file` in the query key. */
export function useImportPreview(file, options) {
  const previewImport = http => importProducts(http, {file, ...options, dryRun: true});
  // Each fetch uploads the file, so no live event repeats it.
  return useApiQuery([QUERY_ROOTS.importPreview], previewImport, options, {
    staleTime: 'static',
    gcTime: 0,
    refetchInterval: false,
  });
}

export function useImportProducts() {
  return useApiMutation(importProducts, STOCK_QUERY_ROOTS);
}
