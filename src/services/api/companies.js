import {useQuery} from '@tanstack/react-query';

import {useHttpClient} from './httpClient';
import {COMPANY_QUERY_ROOTS, QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LocaleOptionsResponse']>} */
export function getLocaleOptions(http) {
  return http.get('/locale-options');
}

/**
 * @param {Schemas['CreateCompanyRequest']} body
 * @returns {Promise<Schemas['CompanyResponse']>}
 */
export function createCompany(http, body) {
  return http.post('/companies', body);
}

/**
 * @param {Schemas['UpdateCompanyRequest']} body
 * @returns {Promise<Schemas['CompanyResponse']>}
 */
export function updateCompany(http, body) {
  return http.patch('/company', body);
}

/**
 * @param {Schemas['CreateStoreRequest']} body
 * @returns {Promise<Schemas['StoreResponse']>}
 */
export function createStore(http, body) {
  return http.post('/stores', body);
}

/**
 * @param {{id: string} & Schemas['UpdateStoreRequest']} variables
 * @returns {Promise<Schemas['StoreResponse']>}
 */
export function updateStore(http, {id, ...body}) {
  return http.patch(`/stores/${id}`, body);
}

/**
 * @param {Schemas['WarehouseRequest']} body
 * @returns {Promise<Schemas['WarehouseResponse']>}
 */
export function createWarehouse(http, body) {
  return http.post('/warehouses', body);
}

/**
 * @param {{id: string} & Schemas['WarehouseRequest']} variables
 * @returns {Promise<Schemas['WarehouseResponse']>}
 */
export function renameWarehouse(http, {id, ...body}) {
  return http.patch(`/warehouses/${id}`, body);
}

export function useLocaleOptions() {
  const http = useHttpClient();
  return useQuery({
    queryKey: [QUERY_ROOTS.localeOptions],
    queryFn: () => getLocaleOptions(http),
    staleTime: 'static',
  });
}

export function useCreateCompany() {
  return useApiMutation(createCompany, [QUERY_ROOTS.account]);
}

export function useUpdateCompany() {
  return useApiMutation(updateCompany, COMPANY_QUERY_ROOTS);
}

export function useSaveStore() {
  return useApiMutation(
    (http, store) => (store.id ? updateStore : createStore)(http, store),
    COMPANY_QUERY_ROOTS,
  );
}

export function useSaveWarehouse() {
  return useApiMutation(
    (http, warehouse) => (warehouse.id ? renameWarehouse : createWarehouse)(http, warehouse),
    COMPANY_QUERY_ROOTS,
  );
}
