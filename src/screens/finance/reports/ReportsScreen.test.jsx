import {screen, waitFor} from '@testing-library/react-native';

import {createBill, createMiddayShop, parseReport} from '../../../testing/finance';
import {createRefusal, directFetch, network} from '../../../testing/network';
import {pressButton, pressControl, renderApp} from '../../../testing/renderApp';

let shop;
let harbor;
let platform;

beforeAll(async () => {
  shop = await createMiddayShop();
  harbor = await shop.addStore();
  await shop.createSale(await shop.createProduct());
  await createBill(shop, {billDate: '2024-03-16', amount: '20.00', storeId: harbor.id});
  await createBill(shop, {billDate: '2024-03-16', amount: '7.00'});
});

async function renderReports(path = 'reports') {
  platform = await renderApp({account: shop.owner, path});
}

async function exportReport() {
  await pressButton('Export CSV');
  await waitFor(() => expect(platform.shareDownloadedFile).toHaveBeenCalledTimes(1));
  return platform.shareDownloadedFile.mock.lastCall[0].text;
}

/** Start a download that stays at 2,500 bytes. Resolves to its `signal` and `finishDownload`. */
async function startSlowDownload() {
  let finishDownload;
  await renderReports();
  platform.downloadFile.mockImplementation(({onProgress}) => {
    onProgress(2500);
    return new Promise(resolve => {
      finishDownload = () => resolve({status: 200, contentType: 'text/csv', file: {}});
    });
  });
  await pressButton('Export CSV');
  await screen.findByText('Downloading… 3 kB');
  return {signal: platform.downloadFile.mock.lastCall[0].signal, finishDownload};
}

test.each([
  ['Items sold', 'Oolong Tin'],
  ['Stock', 'Oolong Tin'],
  ['Payroll', 'Base pay'],
])('the report "%s" contains "%s"', async (title, expectedText) => {
  await renderReports();

  await pressControl('radio', title);

  expect(await exportReport()).toContain(expectedText);
});

test('Export on the statement keeps its period and store', async () => {
  await renderReports(`finance?from=2024-03-01&to=2024-03-31&storeId=${harbor.id}`);

  await pressButton('Export');

  expect(await exportReport()).toMatch(/^Expenses,-?20\.00,/m);
});

test('Export on the payables lists the open bills', async () => {
  await renderReports('finance/payables');

  await pressButton('Export');

  expect(parseReport(await exportReport())).toMatchObject([{Party: 'City Power'}, {Party: 'City Power'}]);
});

test('an empty range gives a header-only file and says so', async () => {
  await renderReports('reports?from=2024-03-01&to=2024-03-31');

  expect(await exportReport()).toMatch(/^Date,.*\r\n$/);
  expect(await screen.findByText('The file has only its header row.')).toBeOnTheScreen();
});

test('a download with an expired token is repeated after one refresh', async () => {
  network.interceptRoute('GET /reports', jest.fn(directFetch).mockResolvedValueOnce(createRefusal(401)));
  await renderReports();

  expect(parseReport(await exportReport())).toHaveLength(1);
  expect(network.countRequests('POST /auth/refresh')).toBe(1);
});

test('after a failure in mid-download, only the next complete file is shared', async () => {
  const body = new ReadableStream({
    start: controller => controller.enqueue(new TextEncoder().encode('Date,')),
    pull: controller => controller.error(new TypeError('terminated')),
  });
  const response = new Response(body, {headers: {'Content-Type': 'text/csv'}});
  network.interceptRoute('GET /reports', jest.fn(directFetch).mockResolvedValueOnce(response));
  await renderReports();

  await pressButton('Export CSV');
  await screen.findByText('The download didn’t finish');

  expect(parseReport(await exportReport())).toHaveLength(1);
});

test('a captive portal’s page is not shared as the report', async () => {
  network.interceptRoute(
    'GET /reports',
    async () => new Response('<html>', {headers: {'Content-Type': 'text/html'}}),
  );
  await renderReports();

  await pressButton('Export CSV');

  await screen.findByText("Can't reach server");
  expect(platform.shareDownloadedFile).not.toHaveBeenCalled();
});

test('Cancel stops the download', async () => {
  const {signal} = await startSlowDownload();

  await pressButton('Cancel');

  expect(signal.aborted).toBe(true);
  expect(await screen.findByRole('button', {name: 'Export CSV', busy: false})).toBeOnTheScreen();
});

test('a download that finishes after the screen is left opens no share sheet', async () => {
  const {signal, finishDownload} = await startSlowDownload();

  await pressButton('Back');
  finishDownload();

  await screen.findByLabelText('Income: $14.00');
  expect(signal.aborted).toBe(true);
  expect(platform.shareDownloadedFile).not.toHaveBeenCalled();
});
