import {addSearchText, buildCatalog} from '../services/catalog/catalog';

/** Return a catalog product whose id ends in the hexadecimal digits of `number`. */
export function buildProduct(number, fields) {
  return addSearchText({
    id: number.toString(16).padStart(8, '0'),
    name: `Tea ${number}`,
    sku: `SKU-${number}`,
    scanCodes: [`sku-${number}`],
    price: '5.00',
    stockLevels: [{warehouseId: 'main', qty: 10, version: 1}],
    ...fields,
  });
}

export function buildTestCatalog(products) {
  return buildCatalog(products, {syncToken: 'token-1', serverTime: '2027-01-08T15:00:00Z'});
}
