import {screen, waitFor} from '@testing-library/react-native';

import {findClockButton, pressClockButton, renderClock} from '../../../testing/clocking';
import {createRefusal, loseResponse, network} from '../../../testing/network';
import {
  pressButton,
  pressControl,
  restartApp,
  signIn,
  signOut,
  waitUntilTextIsGone,
} from '../../../testing/renderApp';
import {listQueueKeys, queueSale} from '../../../testing/selling';
import {createNoonShop, hireHourlyMember, HOUR_MS, listClockEvents} from '../../../testing/timeAndPay';
import {formatInstant} from '../../../utils/dates';

const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

let shop;
let cashier;

beforeEach(async () => {
  shop = await createNoonShop();
  cashier = await hireHourlyMember(shop);
});

afterEach(() => jest.useRealTimers());

/** Open the app as `account`, go offline and clock in. Resolves to the platform. */
async function queueClockIn(account = cashier) {
  const platform = await renderClock(account);
  network.setOnline(false);
  await pressClockButton('Clock In');
  await screen.findByText('Pending sync');
  return platform;
}

function syncQueue() {
  network.setOnline(true);
  return waitUntilTextIsGone(/pending sync/i);
}

test('events are pending until they sync, in order', async () => {
  await queueClockIn();
  await pressClockButton('Clock Out');
  await screen.findByText('You’re offline · 2 clock times pending sync');

  await syncQueue();

  expect(await findClockButton('Clock In')).toBeOnTheScreen();
  expect(await listClockEvents(shop)).toMatchObject([
    {kind: 'in', isQueued: true},
    {kind: 'out', isQueued: true},
  ]);
});

test('a pending clock-in survives a restart', async () => {
  await restartApp(await queueClockIn(), {path: 'staff'});

  expect(await findClockButton('Clock Out')).toBeOnTheScreen();
  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('a clock-in whose answer is lost is stored once', async () => {
  await renderClock(cashier);
  const restoreRoute = network.interceptRoute('POST /clock-events', loseResponse);
  await pressClockButton('Clock In');
  await screen.findByText('Pending sync');

  restoreRoute();
  await syncQueue();

  expect(await listClockEvents(shop)).toHaveLength(1);
});

describe('on a device whose clock is 3 hours behind', () => {
  // It is about noon in the shop, and about 9 AM on the device.
  const SHOP_TIME = /(12|1):\d\d PM$/;

  beforeEach(async () => {
    jest.useFakeTimers({now: Date.now() - 3 * HOUR_MS, doNotFake: REAL_TIMER_APIS});
    await queueClockIn();
  });

  test('the card shows the shop’s time', () => {
    expect(screen.getByText(/^Clocked in /)).toHaveTextContent(SHOP_TIME);
  });

  test('the Sync screen shows the shop’s time', async () => {
    await pressButton('View');

    await screen.findByText('Clocked in');
    expect(screen.getByText(SHOP_TIME)).toBeOnTheScreen();
  });

  test('the event is stored at the server’s time', async () => {
    await syncQueue();

    const [{at}] = await listClockEvents(shop);
    expect(formatInstant(at, 'time', shop.company).replace(/\s/, ' ')).toMatch(SHOP_TIME);
  });
});

test('clock events and sales share the queue', async () => {
  await shop.createProduct();
  await renderClock(cashier);
  await pressControl('tab', 'Sales');
  await screen.findByLabelText(/^Add Oolong Tin/);
  await queueSale();
  await pressControl('tab', 'Staff');
  await pressClockButton('Clock In');
  await screen.findByText('You’re offline · 1 sale and 1 clock time pending sync');

  await syncQueue();

  expect(await shop.listSales()).toHaveLength(1);
  expect(await listClockEvents(shop)).toHaveLength(1);
});

describe('when the next person signs in on a shared device', () => {
  let platform;
  let restoreRoute;

  beforeEach(async () => {
    platform = await queueClockIn();
    await signOut();
    restoreRoute = network.interceptRoute('POST /clock-events', () => createRefusal(503));
    network.setOnline(true);
    await signIn(shop.owner);
    await screen.findByText('1 clock time pending sync');
  });

  test('a colleague’s pending clock-in is not theirs', async () => {
    expect(await findClockButton('Clock In')).toBeOnTheScreen();
    expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen();
  });

  test('they send it for its author', async () => {
    restoreRoute();

    await waitFor(() => expect(listQueueKeys(platform)).toEqual([]));
    expect(await listClockEvents(shop)).toMatchObject([
      {employeeId: cashier.employeeId, senderId: expect.any(String)},
    ]);
    expect(await findClockButton('Clock In')).toBeOnTheScreen();
  });
});

describe('a refused event', () => {
  /** Open Needs attention with a refused clock-in. Resolves to a function that ends the refusals. */
  async function openRefusedEvent(account) {
    await queueClockIn(account);
    const restoreRoute = network.interceptRoute('POST /clock-events', () => createRefusal(403));
    network.setOnline(true);
    await screen.findByText('1 clock time needs attention');
    await pressButton('View');
    await screen.findByText('The server didn’t accept this clock time');
    return restoreRoute;
  }

  test('can be sent again, but not discarded, by a cashier', async () => {
    const restoreRoute = await openRefusedEvent(cashier);
    expect(screen.queryByRole('button', {name: 'Discard'})).not.toBeOnTheScreen();

    restoreRoute();
    await pressButton('Try again');

    await screen.findByText('Everything is synced');
    expect(await listClockEvents(shop)).toHaveLength(1);
  });

  test('can be discarded by an owner', async () => {
    await openRefusedEvent(shop.owner);

    await pressButton('Discard');
    await pressButton('Discard clock time');

    await screen.findByText('Everything is synced');
    expect(await listClockEvents(shop)).toEqual([]);
  });
});
