import {useQuery} from '@tanstack/react-query';

import {useHttpClient} from './httpClient';
import {QUERY_ROOTS} from './queryKeys';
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
