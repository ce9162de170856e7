import {screen} from '@testing-library/react-native';

import {createMiddayShop, openOnlineShop, parseReport} from './testing/finance';
import {pressButton, pressControl, renderApp} from './testing/renderApp';
import {queueSale, renderPointOfSale, syncQueuedSales} from './testing/selling';
import {getRange} from './utils/dateRanges';

let shop;
let product;

beforeEach(async () => {
  shop = await createMiddayShop();
  product = await shop.createProduct();
});

test('an offline sale is pending, then syncs and appears in the statement', async () => {
  await renderPointOfSale(shop.owner);

  await queueSale();
  expect(await screen.findByText(/1 sale pending sync/)).toBeOnTheScreen();

  await syncQueuedSales();
  await pressControl('tab', 'Finance');
  expect(await screen.findByLabelText('Income: $14.00')).toBeOnTheScreen();
});

test('an order delivered twice shows as one receivable', async () => {
  const {sendOrder} = await openOnlineShop(shop, product);
  await sendOrder('WEB-1');
  await sendOrder('WEB-1');
  await renderApp({account: shop.owner, path: 'finance'});

  await pressButton('Owed to you now: $24.00, 1 online order');

  expect(await screen.findAllByText('WEB-1')).toHaveLength(1);
});

test('this month’s sales report reaches the share sheet with one row per sale', async () => {
  const sales = [await shop.createSale(product), await shop.createSale(product, {qty: 2})];
  const {from, to} = getRange('month', shop.today);
  const {shareDownloadedFile} = await renderApp({account: shop.owner, path: 'finance'});

  await pressButton(/Reports/);
  await pressButton('Export CSV');

  await screen.findByText('2 rows exported');
  expect(shareDownloadedFile).toHaveBeenCalledTimes(1);
  const [file] = shareDownloadedFile.mock.lastCall;
  expect(file).toMatchObject({fileName: `shoplark-sales-${from}-to-${to}.csv`, mimeType: 'text/csv'});
  expect(parseReport(file.text)).toMatchObject([
    {Receipt: sales[0].receiptCode, Income: '14.00'},
    {Receipt: sales[1].receiptCode, Income: '28.00'},
  ]);
});
