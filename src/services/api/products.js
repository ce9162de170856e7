import {STOCK_QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CatalogPage']>} */
export function getCatalogPage(http, params) {
  return http.get('/catalog', params);
}

/**
 * @param {Schemas['CreateProductRequest']} body
 * @returns {Promise<Schemas['ProductResponse']>}
 */
export function createProduct(http, body) {
  return http.post('/products', body);
}

/**
 * @param {{productId: string} & Schemas['UpdateProductRequest']} variables
 * @returns {Promise<Schemas['ProductResponse']>}
 */
export function updateProduct(http, {productId, ...body}) {
  return http.patch(`/products/${productId}`, body);
}

/** @param {Schemas['RenameCategoryRequest']} body */
export function renameCategory(http, body) {
  return http.patch('/categories', body);
}

export function useCreateProduct() {
  return useApiMutation(createProduct, STOCK_QUERY_ROOTS);
}

export function useUpdateProduct() {
  return useApiMutation(updateProduct, STOCK_QUERY_ROOTS);
}

export function useRenameCategory() {
  return useApiMutation(renameCategory, STOCK_QUERY_ROOTS);
}
