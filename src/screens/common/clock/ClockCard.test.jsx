import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {findClockButton, pressClockButton, renderClock} from '../../../testing/clocking';
import {createRefusal, network} from '../../../testing/network';
import {pickTime} from '../../../testing/pickers';
import {pressButton, renderApp, restartApp} from '../../../testing/renderApp';
import {failStorageMethod} from '../../../testing/storageFaults';
import {
  createClockEvent,
  createNoonShop,
  createShift,
  createWorkPeriod,
  getToday,
  hireHourlyMember,
  HOUR_MS,
  listClockEvents,
  publishWeek,
} from '../../../testing/timeAndPay';
import {addDays, toInstant} from '../../../utils/dates';

let shop;
let cashier;

beforeEach(async () => {
  shop = await createNoonShop();
  cashier = await hireHourlyMember(shop);
});

test('clocks in and out', async () => {
  await renderClock(cashier);

  await pressClockButton('Clock In');
  await pressClockButton('Clock Out');

  await findClockButton('Clock In');
  await waitFor(async () => expect(await listClockEvents(shop)).toMatchObject([{kind: 'in'}, {kind: 'out'}]));
});

test('shows the published shift and the time worked today, less its break', async () => {
  const times = {date: getToday(shop), startHour: 6, endHour: 11};
  await createShift(shop, cashier, {...times, breakMin: 30});
  await publishWeek(shop, times.date);
  await createWorkPeriod(shop, cashier, times);

  await renderClock(cashier);

  expect(screen.getByText('Shift 6:00 – 11:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('4 h 30 min today')).toBeOnTheScreen();
});

test('follows a clock-in on another device, with its running time', async () => {
  await renderClock(cashier);

  await createClockEvent(shop, cashier, 'in', Date.now() - 2.25 * HOUR_MS);

  expect(await screen.findByText(/^2 h 1\d min$/)).toBeOnTheScreen();
});

test('keeps its device id across a restart', async () => {
  const platform = await renderClock(cashier);
  await pressClockButton('Clock In');
  await findClockButton('Clock Out');

  await restartApp(platform, {path: 'staff'});
  await pressClockButton('Clock Out');

  await waitFor(async () => expect(await listClockEvents(shop)).toHaveLength(2));
  const [clockIn, clockOut] = await listClockEvents(shop);
  expect(clockOut.deviceId).toBe(clockIn.deviceId);
});

test('stays clocked out if the event cannot be stored', async () => {
  failStorageMethod(await renderClock(cashier), 'setMany');

  await pressClockButton('Clock In');

  expect(await screen.findByText('Something went wrong on this device')).toBeOnTheScreen();
  expect(screen.getByText('Not clocked in')).toBeOnTheScreen();
  expect(await listClockEvents(shop)).toEqual([]);
});

test('loads on Retry after a server error', async () => {
  network.setAllowsSockets(false);
  const restoreRoute = network.interceptRoute('GET /clock', () => createRefusal(500));
  await renderApp({account: cashier, path: 'staff'});
  await screen.findByText('Your clock couldn’t be loaded');

  restoreRoute();
  await pressButton('Retry');

  expect(await findClockButton('Clock In')).toBeOnTheScreen();
});

test('is on the dashboard even if its figures cannot be loaded', async () => {
  network.interceptRoute('GET /dashboard', () => createRefusal(500));

  await renderApp({account: cashier});

  expect(await findClockButton('Clock In')).toBeOnTheScreen();
});

describe('a double tap', () => {
  beforeEach(async () => {
    await renderClock(cashier);
    network.setOnline(false);
  });

  test('before the card renders again makes one event', async () => {
    const button = await findClockButton('Clock In');

    fireEvent.press(button);
    fireEvent.press(button);

    await findClockButton('Clock Out');
    expect(screen.getByText(/1 clock time pending sync/)).toBeOnTheScreen();
  });

  test('whose first tap is already stored does not clock out again', async () => {
    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', {name: 'Clock In'}));
    await act(() => jest.advanceTimersByTimeAsync(200));

    fireEvent.press(screen.getByRole('button', {name: 'Clock Out'}));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText(/1 clock time pending sync/)).toBeOnTheScreen();
  });

  afterEach(() => jest.useRealTimers());
});

describe('on a device that missed a clock-out', () => {
  beforeEach(async () => {
    network.setAllowsSockets(false);
    await createClockEvent(shop, cashier, 'in');
    await renderClock(cashier);
    await createClockEvent(shop, cashier, 'out');
    await pressClockButton('Clock Out');
    await screen.findByText('You aren’t clocked in.');
  });

  test('Clock Out is refused, and the card catches up', async () => {
    expect(await findClockButton('Clock In')).toBeOnTheScreen();
    expect(await listClockEvents(shop)).toHaveLength(2);
  });

  test('the refusal disappears once it is no longer true', async () => {
    await createClockEvent(shop, cashier, 'in');
    network.setOnline(false);
    network.setOnline(true);

    await findClockButton('Clock Out');
    expect(screen.queryByText('You aren’t clocked in.')).not.toBeOnTheScreen();
  });
});

describe('after a missed clock-out', () => {
  let yesterday;

  beforeEach(async () => {
    yesterday = addDays(getToday(shop), -1);
    await createClockEvent(shop, cashier, 'in', toInstant(yesterday, 9 * 60, shop.company));
    await renderClock(cashier);
    await pressButton('Say when I left');
  });

  test.each([
    ['online', true],
    ['offline', false],
  ])('the time given %s frees the next clock-in, and goes to a manager', async (_name, isOnline) => {
    network.setOnline(isOnline);
    await pickTime('Clock-out time', 16, 30);

    await pressButton('Save clock-out');

    await findClockButton('Clock In');
    network.setOnline(true);
    await waitFor(async () => expect(await listClockEvents(shop)).toHaveLength(2));
    const [{status, end}] = (await shop.owner.callApi('GET /attendance')).needsReview;
    expect([status, new Date(end).toISOString()]).toEqual([
      'self_reported',
      toInstant(yesterday, 16.5 * 60, shop.company),
    ]);
  });

  test('a time before the clock-in is refused', async () => {
    await pickTime('Clock-out time', 8);

    await pressButton('Save clock-out');

    expect(await screen.findByText('Choose a time between your clock-in and now.')).toBeOnTheScreen();
    expect(await listClockEvents(shop)).toHaveLength(1);
  });
});
