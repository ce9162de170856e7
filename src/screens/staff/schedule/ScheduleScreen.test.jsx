import 'react-native-gesture-handler/jestSetup';

import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import * as cellModule from './ScheduleCell';
import {pressButton, pressControl, renderApp} from '../../../testing/renderApp';
import {pressCell, renderSchedule} from '../../../testing/scheduling';
import {deactivateMember, hireMember} from '../../../testing/staff';
import {
  createApprovedLeave,
  createNoonShop,
  createShift,
  getNextMonday,
  hireHourlyMember,
  listShifts,
} from '../../../testing/timeAndPay';
import {addDays} from '../../../utils/dates';

const CELL_SIZE = {width: 44, height: 54};

let shop;
let cashier;
let monday;
let shift;

beforeEach(async () => {
  shop = await createNoonShop();
  cashier = await hireHourlyMember(shop);
  monday = getNextMonday(shop);
  shift = await createShift(shop, cashier);
});

function dragShift({columnCount, rowCount}) {
  fireEvent(screen.getByLabelText(/^Ana Ruiz, Monday/), 'layout', {nativeEvent: {layout: CELL_SIZE}});
  fireGestureHandler(getByGestureTestId(`drag-${shift.id}`), [
    {translationX: columnCount * CELL_SIZE.width, translationY: rowCount * CELL_SIZE.height},
  ]);
}

test('a dragged shift moves to another day and person, at the same times', async () => {
  await renderSchedule(shop);

  dragShift({columnCount: 2, rowCount: 1});

  expect(await screen.findByLabelText(/^Sam Patel, Wednesday: 9:00 AM – 5:00 PM/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ana Ruiz, Monday: no shift')).toBeOnTheScreen();
});

test('a shift dropped on approved leave stays, with the reason', async () => {
  await createApprovedLeave(shop, cashier, {from: addDays(monday, 1)});
  await renderSchedule(shop);

  dragShift({columnCount: 1, rowCount: 0});

  expect(await screen.findByText('Ana Ruiz is on leave that day.')).toBeOnTheScreen();
  expect(await listShifts(shop)).toEqual([shift]);
});

test('a swipe to the left shows the next week', async () => {
  await renderSchedule(shop, {date: addDays(monday, -7)});

  fireGestureHandler(getByGestureTestId('week-swipe'), [{translationX: -120}]);

  expect(await screen.findByLabelText(/^Ana Ruiz, Monday: 9:00 AM/)).toBeOnTheScreen();
});

test('a cell with approved leave opens the request', async () => {
  await createApprovedLeave(shop, cashier, {from: addDays(monday, 1)});
  await renderSchedule(shop);

  await pressCell('Ana Ruiz, Tuesday: On leave');

  expect(await screen.findByText('Annual leave')).toBeOnTheScreen();
});

test('a cell with two shifts offers each for editing', async () => {
  await createShift(shop, cashier, {startHour: 18, endHour: 21});
  await renderSchedule(shop);
  await pressCell('Ana Ruiz, Monday');
  await screen.findByText('Add another shift');

  await userEvent.press(screen.getAllByText('6:00 – 9:00 PM').at(-1));

  expect(await screen.findByLabelText('Starts: 6:00 PM')).toBeOnTheScreen();
});

test('selecting a day renders no cell again', async () => {
  await renderSchedule(shop);
  const renderCell = jest.spyOn(cellModule, 'ScheduleCell');

  await pressControl('radio', /^Thursday/);

  await screen.findByText('No shifts on this day');
  expect(renderCell).not.toHaveBeenCalled();
});

test('copying a week says which shifts were left out', async () => {
  await createShift(shop, cashier, {date: addDays(monday, 1)});
  await createApprovedLeave(shop, cashier, {from: addDays(monday, 8)});
  await renderSchedule(shop, {date: addDays(monday, 7)});

  await pressButton('Copy last week');

  expect(await screen.findByText('1 shift copied')).toBeOnTheScreen();
  expect(screen.getByText('Tue 9:00 AM – 5:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Ana Ruiz is on leave that day.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ana Ruiz, Monday: 9:00 AM – 5:00 PM/)).toBeOnTheScreen();
});

test('copying an empty week says so', async () => {
  await renderSchedule(shop);

  await pressButton('Copy last week');

  expect(await screen.findByText('The week before has no shifts')).toBeOnTheScreen();
});

test('staff do not see a draft', async () => {
  await renderApp({account: cashier, path: 'shifts'});

  expect(await screen.findByText('No shifts coming up')).toBeOnTheScreen();
});

test('publishing sends a notification that opens the person’s shifts', async () => {
  await renderSchedule(shop);
  await pressButton('Publish');
  await pressButton('Publish shifts');
  await screen.findByText('Schedule published');
  screen.unmount();

  await renderApp({account: cashier, path: 'notifications'});
  await pressButton(/Sam Patel published new shifts for you/);

  expect(await screen.findByText('9:00 AM – 5:00 PM')).toBeOnTheScreen();
});

test('the owner sees the planned wages', async () => {
  await renderSchedule(shop);

  expect(screen.getByText('Planned wages')).toBeOnTheScreen();
  expect(screen.getByText('$80.00')).toBeOnTheScreen();
});

test('a manager sees hours, but no wages', async () => {
  await renderSchedule(shop, {account: await hireMember(shop, {role: 'manager', fullName: 'Mei Chen'})});

  expect(screen.getByText('Hours this week')).toBeOnTheScreen();
  expect(screen.queryByText('Planned wages')).not.toBeOnTheScreen();
});

test('an upcoming shift of a deactivated member is pointed out', async () => {
  await deactivateMember(shop, cashier);

  await renderSchedule(shop);

  expect(await screen.findByText('1 shift needs someone else')).toBeOnTheScreen();
  expect(screen.getByText('Ana Ruiz no longer works here.')).toBeOnTheScreen();
});
