import {screen} from '@testing-library/react-native';

import {listReceivableRefs} from '../../testing/activities';
import {createMiddayShop, openOnlineShop} from '../../testing/finance';
import {createRefusal, directFetch, network} from '../../testing/network';
import {pickDayOfPreviousMonth} from '../../testing/pickers';
import {
  pressWithLostResponse,
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import {getRange, stepRange} from '../../utils/dateRanges';
import {addDays, getLocalDate} from '../../utils/dates';

const SETTLEMENT_ROUTE = 'POST /settlements';

let shop;
let channel;

beforeEach(async () => {
  shop = await createMiddayShop();
  channel = await openOnlineShop(shop, await shop.createProduct());
  await channel.sendOrder('WEB-1');
  await channel.sendOrder('WEB-2');
});

async function renderReceivables() {
  await renderApp({account: shop.owner, path: 'finance/receivables'});
  await screen.findByText('WEB-2');
}

async function startPayout() {
  await renderReceivables();
  await pressButton('Record a payout');
}

test('a new order joins the list, the total and its age group live', async () => {
  await renderReceivables();

  await channel.sendOrder('WEB-3');

  expect(await screen.findByText('WEB-3')).toBeOnTheScreen();
  expect(await screen.findAllByText('$72.00')).toHaveLength(2);
});

test('an order opens its receipt', async () => {
  await renderReceivables();

  await pressButton(/WEB-1/);

  expect(await screen.findByText('Not settled yet')).toBeOnTheScreen();
});

test('a payout of every order puts its fee on the statement', async () => {
  await startPayout();

  await fillField('Fee kept by the channel', '1,45');
  await pressButton('Mark as settled');
  await screen.findByText('2 orders settled');
  expect(screen.getByText('Nothing is owed to you')).toBeOnTheScreen();

  await pressControl('radio', 'Statement');
  expect(await screen.findByLabelText('Channel fees: −$1.45')).toBeOnTheScreen();
});

test('a payout of one order is sent with the chosen date', async () => {
  let settledAt;
  network.interceptRoute(SETTLEMENT_ROUTE, async request => {
    ({settledAt} = await request.clone().json());
    return directFetch(request);
  });
  const lastMonth = stepRange(getRange('month', shop.today), -1);
  await startPayout();

  await pressControl('checkbox', /WEB-1/);
  await pickDayOfPreviousMonth('Paid out on', 15);
  await pressButton('Mark as settled');

  await screen.findByText('1 order settled');
  expect(await listReceivableRefs(shop)).toEqual(['WEB-1']);
  expect(getLocalDate(settledAt, shop.company)).toBe(addDays(lastMonth.from, 14));
});

test('a fee added after a lost response is booked on the settled orders', async () => {
  await startPayout();
  await pressWithLostResponse('Mark as settled', SETTLEMENT_ROUTE);

  await fillField('Fee kept by the channel', '2');
  await pressButton('Mark as settled');

  await screen.findByText('2 orders were already settled. The earlier date and any earlier fee stay.');
  await pressControl('radio', 'Statement');
  expect(await screen.findByLabelText('Channel fees: −$2.00')).toBeOnTheScreen();
});

test('a total that fails to load offers Retry', async () => {
  network.interceptRoute('GET /balances', async () => createRefusal(500));

  await renderReceivables();

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});
