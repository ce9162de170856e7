import {randomUUID} from 'node:crypto';

import {screen, waitFor} from '@testing-library/react-native';

import {createMiddayShop, openOnlineShop} from '../../testing/finance';
import {pressButton, pressControl, renderApp} from '../../testing/renderApp';

let shop;
let channel;

// Half of an order for 24.00 is refunded after its payout.
beforeEach(async () => {
  shop = await createMiddayShop();
  channel = await openOnlineShop(shop, await shop.createProduct());
  const {saleId} = await channel.sendOrder('WEB-1');
  await channel.settleOrders(['WEB-1']);
  const refund = {id: randomUUID(), lines: [{position: 0, qty: 1}], reason: 'Dented'};
  await shop.owner.callApi(`POST /sales/${saleId}/refunds`, refund);
});

async function startPayout() {
  await renderApp({account: shop.owner, path: 'finance/receivables'});
  await screen.findByText('Refunds to pay back');
  await pressButton('Record a payout');
}

test('the statement shows what is owed after the refund', async () => {
  await channel.sendOrder('WEB-2');

  await renderApp({account: shop.owner, path: 'finance'});

  expect(await screen.findByLabelText('Owed to you now: $12.00, 1 order, 1 refund')).toBeOnTheScreen();
});

test('a payout deducts the refund', async () => {
  await channel.sendOrder('WEB-2');
  await startPayout();
  await screen.findByText('Paid to you: $12.00');

  await pressButton('Mark as settled');

  await screen.findByText('1 order and 1 refund settled');
  await waitFor(() => expect(screen.queryByText('Refunds to pay back')).toBeNull());
});

test('a refund that the payout leaves out stays owed', async () => {
  await channel.sendOrder('WEB-2');
  await startPayout();

  await pressControl('checkbox', /WEB-1/);
  await pressButton('Mark as settled');

  await screen.findByText('1 order settled');
  expect((await shop.owner.callApi('GET /balances')).netReceivable).toBe('-12.00');
});

test('a refund can be settled while no order is receivable', async () => {
  await startPayout();

  await pressButton('Mark as settled');

  expect(await screen.findByText('1 refund settled')).toBeOnTheScreen();
});
