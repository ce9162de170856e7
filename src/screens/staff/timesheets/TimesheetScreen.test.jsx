import {screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {pickTime} from '../../../testing/pickers';
import {
  fillField,
  pressButton,
  pressControl,
  pressWithLostResponse,
  renderApp,
} from '../../../testing/renderApp';
import {
  createClockEvent,
  createNoonShop,
  createShift,
  createWorkPeriod,
  getToday,
  hireHourlyMember,
  publishWeek,
} from '../../../testing/timeAndPay';
import {addDays, toInstant} from '../../../utils/dates';

let shop;
let cashier;
let date;

beforeEach(async () => {
  shop = await createNoonShop();
  cashier = await hireHourlyMember(shop);
  date = addDays(getToday(shop), -1);
});

function renderTimesheet(account = shop.owner, {employeeId} = cashier) {
  return renderApp({account, path: `hours/${employeeId}?date=${date}`});
}

test('the list compares worked with scheduled time', async () => {
  await createShift(shop, cashier, {date});
  await publishWeek(shop, date);
  await createWorkPeriod(shop, cashier, {date, endHour: 15});

  await renderApp({account: shop.owner, path: `timesheets?date=${date}`});

  expect(await screen.findByText('6 h of 8 h scheduled')).toBeOnTheScreen();
});

test('a missing clock-out is corrected from the Staff tab, and stays in the history', async () => {
  await createClockEvent(shop, cashier, 'in', toInstant(date, 9 * 60, shop.company));
  await renderApp({account: shop.owner, path: 'staff'});
  await pressButton(/No clock-out/);
  await screen.findByText('1 entry isn’t counted yet');
  await pressButton(/In at 9:00/);

  await pickTime('Clock-out time', 16);
  await pressControl('radio', 'Forgot to clock out');
  await pressButton('Confirm times');

  expect(await screen.findByLabelText('Worked: 7 h')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Sam Patel changed “\w+, In at 9:00 AM” to “\w+, 9:00 AM – 4:00 PM”/),
  ).toBeOnTheScreen();
});

test('a manager can open their own staff from Working now, but not the owner', async () => {
  const manager = await hireHourlyMember(shop, {role: 'manager', fullName: 'Mei Chen'});
  await createClockEvent(shop, cashier, 'in');
  await createClockEvent(shop, shop.owner, 'in');

  await renderApp({account: manager, path: 'staff'});

  expect(await screen.findByRole('button', {name: /Ana Ruiz/})).toBeOnTheScreen();
  expect(screen.getByText('Sam Patel')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Sam Patel/})).not.toBeOnTheScreen();
});

test('an earlier week leads back to the current one', async () => {
  await createClockEvent(shop, cashier, 'in');
  await renderApp({account: cashier, path: 'hours?date=2021-03-01'});

  await pressButton('Go to this week');

  expect(await screen.findByText('Working now')).toBeOnTheScreen();
});

describe('an entry', () => {
  beforeEach(async () => {
    await createWorkPeriod(shop, cashier, {date});
    await renderTimesheet();
    await pressButton(/9:00 AM – 5:00 PM/);
  });

  test('is not changed without a reason', async () => {
    await pressButton('Confirm times');

    expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
  });

  test('cannot end before it starts', async () => {
    await pickTime('Clock-out time', 8);
    await fillField('Reason', 'Left early');

    await pressButton('Confirm times');

    expect(await screen.findByText('The clock-out must be after the clock-in.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Left early');
  });

  test('is removed', async () => {
    await pressControl('radio', 'Remove it');
    await pressControl('radio', 'Clocked by mistake');

    await pressButton('Remove entry');

    expect(await screen.findByLabelText('Worked: 0 h')).toBeOnTheScreen();
  });
});

test('a refusal of the hidden clock-out of a running entry is shown', async () => {
  await createClockEvent(shop, cashier, 'in');
  const message = 'Choose a clock-out within 24 hours of the clock-in.';
  network.interceptRoute('POST /clock-corrections', () =>
    Response.json({code: 'period_too_long', message, fields: {end: message}}, {status: 422}),
  );
  await renderApp({account: shop.owner, path: 'staff'});
  await pressButton(/Since/);
  await pressButton(/In at/);

  await fillField('Reason', 'Came in earlier');
  await pressButton('Confirm times');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

describe('added time whose answer is lost', () => {
  beforeEach(async () => {
    network.setAllowsSockets(false);
    await renderTimesheet();
    await pressButton('Add time on Monday');
    await fillField('Reason', 'Forgot the phone');
    await pressWithLostResponse('Confirm times', 'POST /clock-corrections');
  });

  test('is stored once on Retry', async () => {
    await pressButton('Retry');

    await screen.findByText('Times saved');
    expect(await screen.findAllByText(/^Sam Patel added/)).toHaveLength(1);
  });

  test('refuses an edit, and then shows what was stored', async () => {
    await pickTime('Clock-out time', 15);
    await pressButton('Confirm times');
    await screen.findByText(/^Your first try was saved, without these changes/);

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByLabelText('Worked: 8 h')).toBeOnTheScreen();
  });
});

test.each(['cashier', 'manager'])('a %s sees their own hours, and cannot correct them', async role => {
  const member = await hireHourlyMember(shop, {role});
  await createWorkPeriod(shop, member, {date});

  await renderTimesheet(member, member);

  expect(await screen.findByLabelText('Worked: 8 h')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Add time|9:00 AM/})).not.toBeOnTheScreen();
});
