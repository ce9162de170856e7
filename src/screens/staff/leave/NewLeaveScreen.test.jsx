import {fireEvent, screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {pickDays} from '../../../testing/pickers';
import {
  fillField,
  pressButton,
  pressControl,
  pressWithLostResponse,
  renderApp,
} from '../../../testing/renderApp';
import {createNoonShop, hireHourlyMember, listLeave} from '../../../testing/timeAndPay';

let shop;
let cashier;

beforeEach(async () => {
  shop = await createNoonShop();
  cashier = await hireHourlyMember(shop);
  await renderApp({account: cashier, path: 'leave'});
  await pressButton('New Leave');
});

test.each([
  [15, 17],
  [17, 15],
])('previews the cost of tapping day %i and then day %i', async (firstDay, secondDay) => {
  await pickDays(firstDay, secondDay);

  expect(await screen.findByText(/15 – \w+ 17 takes 3 days$/)).toBeOnTheScreen();
  expect(screen.getByText(/^That leaves 9 days for \d{4}\.$/)).toBeOnTheScreen();
});

test('a request is listed as pending, and reserves the balance', async () => {
  await pickDays(15, 17);

  await pressButton('Request leave');

  expect(await screen.findByRole('button', {name: /Annual · 3 days/})).toHaveTextContent(/Pending/);
  expect(screen.getByText('9 days')).toBeOnTheScreen();
});

test('a half day costs 0.5 days, until the range is extended', async () => {
  await pickDays(15);
  fireEvent(await screen.findByLabelText('Half day'), 'valueChange', true);
  await screen.findByText(/takes 0\.5 days$/);

  await pickDays(16);

  expect(await screen.findByText(/takes 2 days$/)).toBeOnTheScreen();
});

test('asks for the days if none are chosen', async () => {
  await pressButton('Request leave');

  expect(await screen.findByText('Choose your days on the calendar.')).toBeOnTheScreen();
});

test('leaving with input asks first', async () => {
  await fillField('Reason (optional)', 'Wedding');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a request that failed offline can be edited and sent', async () => {
  await pickDays(15);
  network.setOnline(false);
  await pressButton('Request leave');
  await screen.findByText("Can't reach server");

  network.setOnline(true);
  await pressControl('radio', 'Sick');
  await pressButton('Request leave');

  await screen.findByText('Leave requested');
  expect(await listLeave(cashier)).toMatchObject([{type: 'sick', status: 'pending'}]);
});

describe('after a lost answer', () => {
  beforeEach(async () => {
    await pickDays(15, 16);
    await pressWithLostResponse('Request leave', 'POST /leave');
  });

  test('Retry makes no second request', async () => {
    await pressButton('Retry');

    await screen.findByText('Leave requested');
    expect(await listLeave(cashier)).toMatchObject([{status: 'pending', days: '2.0'}]);
  });

  test('an edited request replaces the first', async () => {
    await pickDays(15, 18);
    await pressButton('Request leave');

    await screen.findByText('Leave requested');
    expect(await listLeave(cashier)).toMatchObject([{status: 'pending', days: '4.0'}, {status: 'cancelled'}]);
  });

  test('an edit is refused if the first request has been approved', async () => {
    const [{id}] = await listLeave(cashier);
    await shop.owner.callApi(`POST /leave/${id}/approve`);

    await pickDays(20, 21);
    await pressButton('Request leave');

    expect(await screen.findByText(/^This request has already been approved/)).toBeOnTheScreen();
    expect(await listLeave(cashier)).toHaveLength(1);
  });
});
