import {screen, waitFor} from '@testing-library/react-native';

import {pressClockButton, renderClock} from './testing/clocking';
import {network} from './testing/network';
import {pickDays} from './testing/pickers';
import {pressButton, renderApp} from './testing/renderApp';
import {
  createClockEvent,
  createNoonShop,
  createShift,
  createWorkPeriod,
  getLastMonth,
  hireHourlyMember,
  listClockEvents,
  listLeave,
  publishWeek,
} from './testing/timeAndPay';

let shop;
let cashier;

beforeEach(async () => {
  shop = await createNoonShop();
  cashier = await hireHourlyMember(shop, {annualLeaveDays: 2});
});

test('Clock In on a second device that still shows it is rejected with a message', async () => {
  network.setAllowsSockets(false);
  await renderClock(cashier);
  await createClockEvent(shop, cashier, 'in');

  await pressClockButton('Clock In');

  expect(await screen.findByText('You’re already clocked in.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Clock Out'})).toBeOnTheScreen();
  expect(await listClockEvents(shop)).toHaveLength(1);
});

test('a request for 3 days with 2 annual days left is rejected for the balance', async () => {
  await renderApp({account: cashier, path: 'leave'});
  await pressButton('New Leave');
  await pickDays(15, 17);

  await pressButton('Request leave');

  await waitFor(() => expect(network.countRequests('POST /leave')).toBe(1));
  await screen.findByRole('button', {name: 'Request leave', busy: false});
  expect(screen.getByText(/^Not enough annual leave: this takes 3 days, .* is 2 days/)).toBeOnTheScreen();
  expect(await listLeave(cashier)).toEqual([]);
});

test('a 10-hour shift at 10.00 previews as 8 regular and 2 overtime hours, and pays 110.00', async () => {
  const {date, title} = getLastMonth(shop);
  const times = {date, startHour: 8, endHour: 18};
  await createShift(shop, cashier, times);
  await publishWeek(shop, date);
  await createWorkPeriod(shop, cashier, times);
  await renderApp({account: shop.owner, path: 'payroll'});

  await pressButton(new RegExp(title));

  expect(await screen.findByRole('button', {name: /Ana Ruiz/})).toHaveTextContent(
    /\$110\.008 h regular \+ 2 h overtimeBase pay \$80\.00Overtime pay \$30\.00/,
  );
});
