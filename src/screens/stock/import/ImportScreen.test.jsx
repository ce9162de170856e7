import {fireEvent, screen} from '@testing-library/react-native';

import {failConnection, network, stallRequest} from '../../../testing/network';
import {pickOption} from '../../../testing/pickers';
import {pressWithLostResponse, pressButton, renderApp} from '../../../testing/renderApp';
import {createStockedShop} from '../../../testing/selling';
import {hireMember} from '../../../testing/staff';

const IMPORT_ROUTE = 'POST /product-imports';
const HEADER = 'SKU,Name,Price,Stock';
const WHISK_LINES = [HEADER, 'WHISK,Whisk,9.50,4'];

let shop;
let product;
let platform;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({sku: 'TIN-1'}));
});

function setPickedFile(lines, fields) {
  const file = new File([lines.join('\n')], 'items.csv');
  platform.pickSpreadsheet.mockResolvedValueOnce({
    name: file.name,
    size: file.size,
    copyFile: async () => file,
    ...fields,
  });
}

async function chooseFile(lines, fields) {
  platform = await renderApp({account: shop.owner, path: 'import'});
  setPickedFile(lines, fields);
  await pressButton('Choose a file');
}

async function importOneProduct() {
  await pressButton('Import 1 product');
  await screen.findByText('1 product imported');
}

async function findWhisk() {
  return (await shop.listProducts()).find(({name}) => name === 'Whisk');
}

test('the preview lists new, changed and refused rows, and writes nothing', async () => {
  await chooseFile([...WHISK_LINES, 'TIN-1,Oolong Tin,15.00,10', 'CUP,Cup,free,1']);

  expect(await screen.findByText('Row 2 · WHISK · $9.50 · 4 in stock')).toBeOnTheScreen();
  expect(screen.getByText('Price: $14.00 → $15.00')).toBeOnTheScreen();
  expect(screen.getByText(/^Row 4/)).toBeOnTheScreen();
  expect(screen.getByText(/free/)).toBeOnTheScreen();
  expect(await shop.listProducts()).toMatchObject([{price: '14.00'}]);
});

test('a column that is not recognized can be chosen', async () => {
  await chooseFile(['Name,Shelf tag', 'Whisk,9.50']);
  await screen.findByText(/^No column for the price/);

  await pressButton('Choose columns');
  await pickOption('Price', 'Shelf tag');
  await pressButton('Use these columns');
  await importOneProduct();

  expect(await findWhisk()).toMatchObject({price: '9.50'});
});

test('the chosen warehouse gets its own stock column, also after the columns were confirmed', async () => {
  const harbor = await shop.addStore();
  await chooseFile(['Name,Price,In stock [Main store],In stock [Harbor]', 'Whisk,9.50,4,7']);
  await pressButton(/Columns/);
  await pressButton('Use these columns');

  await pickOption('Warehouse for the stock', 'Harbor');
  await importOneProduct();

  expect((await findWhisk()).stockLevels).toMatchObject([{warehouseId: harbor.warehouseId, qty: 7}]);
});

test('an existing product’s stock is replaced only on request', async () => {
  await chooseFile([HEADER, 'TIN-1,Oolong Tin,14.00,3']);
  expect(await screen.findByRole('button', {name: 'Nothing to import'})).toBeDisabled();

  fireEvent(screen.getByLabelText('Replace the stock of existing products'), 'valueChange', true);
  await importOneProduct();

  expect(await shop.getStockQty(product)).toBe(3);
});

test('a refused file gets a new preview once it is corrected and chosen again', async () => {
  await chooseFile([HEADER]);
  await screen.findByText('That file has no products under its header row.');

  setPickedFile(WHISK_LINES);
  await pressButton(/Choose another file/);

  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
});

test.each([
  [/larger than 15 MB/, {size: 15_000_001}],
  [/can’t be opened/, {copyFile: () => Promise.reject(new Error('No data was copied'))}],
])('a file is refused with %s before any upload', async (expectedMessage, fields) => {
  await chooseFile(WHISK_LINES, fields);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(network.countRequests(IMPORT_ROUTE)).toBe(0);
});

test('a failed preview can be retried', async () => {
  const restoreRoute = network.interceptRoute(IMPORT_ROUTE, failConnection);
  await chooseFile(WHISK_LINES);
  await screen.findByText("Can't reach server");

  restoreRoute();
  await pressButton('Retry');

  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
});

test('the settings cannot be edited while the import runs', async () => {
  await chooseFile(WHISK_LINES);
  await screen.findByText('Columns');
  network.interceptRoute(IMPORT_ROUTE, stallRequest);

  await pressButton('Import 1 product');

  await screen.findByText('Importing…');
  expect(screen.queryByText('Columns')).not.toBeOnTheScreen();
});

test('a repeat after a lost response imports once and says so', async () => {
  await chooseFile(WHISK_LINES);
  await screen.findByLabelText('New: 1');
  await pressWithLostResponse('Import 1 product', IMPORT_ROUTE);

  await pressButton('Retry');

  await screen.findByText('These products have already been imported');
  expect((await findWhisk()).stockLevels).toMatchObject([{qty: 4}]);
});

test('a cashier’s link to the import opens Stock, which offers none', async () => {
  await renderApp({account: await hireMember(shop), path: 'import'});

  await screen.findByText('Oolong Tin');
  expect(screen.queryByLabelText('Manage products')).not.toBeOnTheScreen();
});
