import {screen} from '@testing-library/react-native';

import {createFakePlatform} from '../../../testing/fakePlatform';
import {network} from '../../../testing/network';
import {pickDay, pickTime} from '../../../testing/pickers';
import {pressButton, pressControl, pressWithLostResponse, renderApp} from '../../../testing/renderApp';
import {pressCell, renderSchedule} from '../../../testing/scheduling';
import {createShop} from '../../../testing/shop';
import {hireMember} from '../../../testing/staff';
import {createShift, getNextMonday, getToday, listShifts} from '../../../testing/timeAndPay';
import {addDays} from '../../../utils/dates';

let shop;
let cashier;
let monday;

beforeEach(async () => {
  shop = await createShop();
  cashier = await hireMember(shop);
  monday = getNextMonday(shop);
});

describe('a new shift', () => {
  beforeEach(async () => {
    await renderSchedule(shop, {date: monday});
    await pressCell('Ana Ruiz, Tuesday');
  });

  test('is added to its cell as a draft', async () => {
    await pressButton('Save shift');

    expect(await screen.findByLabelText('Ana Ruiz, Tuesday: 9:00 AM – 5:00 PM (draft)')).toBeOnTheScreen();
    expect(await listShifts(shop)).toMatchObject([{breakMin: 30, published: false}]);
  });

  test('can end on the next day', async () => {
    await pickTime('Starts', 22);
    await pickTime('Ends', 6);
    await screen.findByText('7 h 30 min of work · ends the next day');

    await pressButton('Save shift');

    expect(await screen.findByLabelText(/^Ana Ruiz, Tuesday: 10:00 PM – Wed,? 6:00 AM/)).toBeOnTheScreen();
  });

  test.each([
    ['of 17 hours', 2, /^A shift can be at most 16 hours long/],
    ['that ends before it starts', 8, /Check that it ends after it starts/],
    ['that ends when it starts', 9, 'A shift must end after it starts.'],
  ])('%s is refused, and the form is kept', async (_name, endHour, message) => {
    await pickTime('Ends', endHour);

    await pressButton('Save shift');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Ends: ${endHour}:00 AM`)).toBeOnTheScreen();
  });

  test('is stored once when it is sent again after a lost answer', async () => {
    await pressWithLostResponse('Save shift', 'POST /shifts');

    await pressButton('Retry');

    await screen.findByText('Shift added as a draft');
    expect(await listShifts(shop)).toHaveLength(1);
  });

  test('keeps an edit made after a lost answer', async () => {
    await pressWithLostResponse('Save shift', 'POST /shifts');

    await pressControl('radio', '45');
    await pressButton('Save shift');

    await screen.findByText('Shift added as a draft');
    expect(await listShifts(shop)).toMatchObject([{breakMin: 45}]);
  });

  test('says offline that it needs a connection', async () => {
    network.setOnline(false);

    expect(await screen.findByText('Changing the schedule needs a connection.')).toBeOnTheScreen();
  });
});

test('a device without a time picker offers a grid of hours and minutes', async () => {
  const platform = {...createFakePlatform(), TimePicker: null};
  await renderApp({account: shop.owner, path: `schedule?date=${monday}`, platform});
  await pressCell('Ana Ruiz, Tuesday');

  await pressButton(/^Starts: /);
  await pressControl('radio', /^7\sAM$/);
  await pressControl('radio', ':45');
  await pressButton('Done');

  expect(screen.getByLabelText('Starts: 7:45 AM')).toBeOnTheScreen();
});

describe('an existing shift', () => {
  let shift;

  beforeEach(async () => {
    shift = await createShift(shop, cashier, {date: monday});
    await renderSchedule(shop, {date: monday});
    await pressCell('Ana Ruiz, Monday');
  });

  test('is edited', async () => {
    await pickTime('Starts', 12);

    await pressButton('Save shift');

    expect(await screen.findByLabelText('Ana Ruiz, Monday: 12:00 – 5:00 PM (draft)')).toBeOnTheScreen();
  });

  test('is removed after a confirmation', async () => {
    await pressButton('Remove shift');
    await pressButton('Yes, remove it');

    expect(await screen.findByLabelText('Ana Ruiz, Monday: no shift')).toBeOnTheScreen();
  });

  test('is reported as removed on Retry after a lost answer', async () => {
    await pressButton('Remove shift');
    await pressWithLostResponse('Yes, remove it', `DELETE /shifts/${shift.id}`);

    await pressButton('Retry');

    expect(await screen.findByText('Shift removed')).toBeOnTheScreen();
  });
});

test('the grid follows a shift that is saved in another week', async () => {
  await renderSchedule(shop, {date: `${getToday(shop).slice(0, 8)}07`});
  await pressCell('Ana Ruiz, Sunday');
  await pickDay('Date', 20);

  await pressButton('Save shift');

  expect(await screen.findByLabelText(/^Ana Ruiz, \w+: 9:00 AM – 5:00 PM/)).toBeOnTheScreen();
});

test.each([
  ['forward', -240, '7 h'],
  ['back', -300, '9 h'],
])(
  'a shift from 22:00 to 06:00 counts elapsed time when the clocks go %s',
  async (_name, offsetMinutes, expected) => {
    const {since} = shop.company.utcOffsets.findLast(({minutes}) => minutes === offsetMinutes);
    const saturday = addDays(since.slice(0, 10), -1);
    await createShift(shop, cashier, {date: saturday, startHour: 22, endHour: 6});
    await renderSchedule(shop, {date: saturday});

    await pressCell('Ana Ruiz, Saturday: 10:00 PM – Sun,? 6:00 AM');

    expect(await screen.findByText(`${expected} of work · ends the next day`)).toBeOnTheScreen();
  },
);
