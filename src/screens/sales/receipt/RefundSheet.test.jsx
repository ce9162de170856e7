import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {connectChannel, createPublishedActivity, listReceivableRefs} from '../../../testing/activities';
import {failConnection, network, loseResponse} from '../../../testing/network';
import {pressButton, pressControl, renderApp, restartApp} from '../../../testing/renderApp';
import {createStockedShop, submitWithLostResponse} from '../../../testing/selling';
import {hireMember} from '../../../testing/staff';

const SUBMIT_LABEL = /^Refund (\$|items)/;

let shop;
let product;
let sale;

beforeEach(async () => {
  ({shop, product} = await createStockedShop());
  sale = await shop.createSale(product, {qty: 3});
});

async function fillRefundSheet() {
  await pressButton('Refund');
  await pressButton('One more Oolong Tin');
  await pressControl('radio', 'Wrong item');
  await screen.findByRole('button', {name: /^Refund \$/});
}

async function startRefund(account = shop.owner) {
  await renderApp({account, path: `receipts/${sale.id}`});
  await fillRefundSheet();
}

async function listRefunds() {
  return (await shop.owner.callApi(`GET /sales/${sale.id}`)).refunds;
}

test('a manager refunds one unit, which is restocked and shown on the receipt', async () => {
  await startRefund(await hireMember(shop, {role: 'manager'}));

  await pressButton('Refund $14.00');

  await screen.findByText('$14.00 refunded');
  expect(await screen.findByText('$14.00 refunded by Ana Ruiz')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 × Oolong Tin: −$14.00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Void/})).toBeNull();
  expect(await shop.getStockQty(product)).toBe(8);
});

test('everything is refunded by card without restocking', async () => {
  await startRefund();
  await pressButton('Select all');
  await pressControl('radio', 'Card');
  fireEvent(screen.getByLabelText('Put back into stock'), 'valueChange', false);

  await pressButton('Refund $42.00');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
  expect(await listRefunds()).toMatchObject([{method: 'card', total: '42.00'}]);
  expect(await shop.getStockQty(product)).toBe(7);
});

test('a faulty unit is not restocked', async () => {
  await startRefund();
  await pressControl('radio', 'Faulty');

  await pressButton('Refund $14.00');

  expect(await screen.findByText('Faulty · not restocked')).toBeOnTheScreen();
  expect(await shop.getStockQty(product)).toBe(7);
});

test('the only unit of a sale is already selected', async () => {
  const {id} = await shop.createSale(product);
  await renderApp({account: shop.owner, path: `receipts/${id}`});

  await pressButton('Refund');

  expect(await screen.findByRole('button', {name: 'Refund $14.00'})).toBeOnTheScreen();
});

test('refunding a whole online order closes its receivable', async () => {
  const channel = await connectChannel(shop);
  await channel.sendOrder(await createPublishedActivity(shop, product));
  sale = (await shop.listSales()).find(({channel: name}) => name === 'online');
  await startRefund();
  await pressButton('Select all');

  await pressButton('Refund $24.00');

  await screen.findByText('$24.00 refunded');
  expect(await listReceivableRefs(shop)).toEqual([]);
});

test('a second, equal refund is booked too', async () => {
  await startRefund();
  await pressButton(SUBMIT_LABEL);
  await screen.findByText('$14.00 refunded');
  await fillRefundSheet();

  await pressButton(SUBMIT_LABEL);

  await waitFor(() => expect(screen.getAllByText('$14.00 refunded by Sam Patel')).toHaveLength(2));
});

test('a cashier cannot refund', async () => {
  await renderApp({account: await hireMember(shop), path: `receipts/${sale.id}`});

  await screen.findByLabelText('Total: $42.00');

  expect(screen.queryByRole('button', {name: 'Refund'})).toBeNull();
});

test('units that another device has refunded meanwhile are refused', async () => {
  await startRefund();
  await pressButton('Select all');
  await shop.refundSale(sale, 2);

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText('Only 1 of Oolong Tin can still be refunded.')).toBeOnTheScreen();
  expect(await listRefunds()).toHaveLength(1);
});

test('a refund whose response is lost is recognized in the refetched sale', async () => {
  await startRefund();
  network.setAllowsSockets(false);
  network.interceptRoute(`POST /sales/${sale.id}/refunds`, loseResponse);

  await pressButton(SUBMIT_LABEL);

  expect(await screen.findByText(/\$14\.00 was refunded\.$/)).toBeOnTheScreen();
});

test('a refund that is entered again after a lost response and a restart is booked once', async () => {
  const platform = await renderApp({account: shop.owner, path: 'sales/history'});
  await pressButton(/Oolong Tin/);
  await fillRefundSheet();
  // The restarted app then shows the receipt as it was cached before the refund.
  ['GET /dashboard', 'GET /sales', `GET /sales/${sale.id}`].forEach(route =>
    network.interceptRoute(route, failConnection),
  );
  await submitWithLostResponse(SUBMIT_LABEL, `POST /sales/${sale.id}/refunds`);
  await restartApp(platform, {path: `receipts/${sale.id}`});
  await fillRefundSheet();

  await pressButton(SUBMIT_LABEL);

  await screen.findByText('$14.00 refunded');
  expect(await listRefunds()).toHaveLength(1);
});

describe('after a lost response and a failed refetch', () => {
  beforeEach(async () => {
    await startRefund();
    network.interceptRoute(`GET /sales/${sale.id}`, failConnection);
    await submitWithLostResponse(SUBMIT_LABEL, `POST /sales/${sale.id}/refunds`);
  });

  test('a retry refunds once', async () => {
    await pressButton(SUBMIT_LABEL);

    await screen.findByText('$14.00 refunded');
    expect(await listRefunds()).toHaveLength(1);
  });

  test('discarding the sheet and entering the refund again refunds once', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    await fillRefundSheet();

    await pressButton(SUBMIT_LABEL);

    await screen.findByText('$14.00 refunded');
    expect(await listRefunds()).toHaveLength(1);
  });

  test('leaving the receipt and entering the refund again refunds once', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Back');
    await pressControl('tab', 'Sales');
    await pressControl('radio', 'History');
    await pressButton(/Oolong Tin/);
    await fillRefundSheet();

    await pressButton(SUBMIT_LABEL);

    await screen.findByText('$14.00 refunded');
    expect(await listRefunds()).toHaveLength(1);
  });

  test.each([
    ['quantity', () => pressButton('One more Oolong Tin')],
    ['method', () => pressControl('radio', 'Card')],
  ])('a retry with another %s says that the first try was saved', async (_name, editForm) => {
    await editForm();

    await pressButton(SUBMIT_LABEL);

    expect(await screen.findByText('Your first try was saved')).toBeOnTheScreen();
    expect(await listRefunds()).toMatchObject([{method: 'cash', total: '14.00'}]);
  });
});
