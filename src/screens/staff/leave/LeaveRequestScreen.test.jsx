import {screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {
  createLeave,
  createNoonShop,
  createShift,
  getNextMonday,
  hireHourlyMember,
  listLeave,
} from '../../../testing/timeAndPay';

let shop;
let cashier;
let request;

beforeEach(async () => {
  shop = await createNoonShop();
  cashier = await hireHourlyMember(shop);
  request = await createLeave(cashier, {from: getNextMonday(shop)});
});

function hireManager() {
  return hireHourlyMember(shop, {role: 'manager', fullName: 'Mei Chen'});
}

async function renderRequest(account, {id} = request) {
  await renderApp({account, path: `leave/${id}`});
  await screen.findByText('Working days');
}

test('Approvals shows a manager the balance, clashing shifts and who else is away', async () => {
  const manager = await hireManager();
  await Promise.all([createShift(shop, cashier), createLeave(manager, {from: request.from})]);
  await renderApp({account: manager, path: 'approvals'});

  await pressButton(/Ana Ruiz/);

  expect(await screen.findByText('11 days')).toBeOnTheScreen();
  expect(screen.getByText('9:00 AM – 5:00 PM · Draft')).toBeOnTheScreen();
  expect(screen.getByText('Mei Chen')).toBeOnTheScreen();
});

test('the requester cancels it', async () => {
  await renderRequest(cashier);

  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByLabelText('Waiting: 0 days')).toBeOnTheScreen();
});

test('an approval can be changed to a rejection', async () => {
  await renderRequest(shop.owner);
  await pressButton('Approve');
  await screen.findByText('Leave approved');

  await pressButton('Reject instead');
  await pressButton('Reject leave');

  await screen.findByText('Leave rejected');
  expect(await listLeave(cashier)).toMatchObject([{status: 'rejected'}]);
});

test('the requester is notified of a rejection, and sees its reason', async () => {
  await renderRequest(shop.owner);
  await pressButton('Reject');
  await fillField('Reason (optional)', 'We count the stock that day');
  await pressButton('Reject leave');
  await screen.findByText('Leave rejected');
  screen.unmount();

  await renderApp({account: cashier, path: 'notifications'});
  await pressButton(/Sam Patel rejected your leave/);

  expect(await screen.findByText('We count the stock that day')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel request')).not.toBeOnTheScreen();
});

test('approving a request that has just been cancelled says so', async () => {
  network.setAllowsSockets(false);
  await renderRequest(shop.owner);
  await cashier.callApi(`POST /leave/${request.id}/cancel`);

  await pressButton('Approve');

  expect(await screen.findByText('This request has been cancelled.')).toBeOnTheScreen();
});

test('a manager cannot decide their own request', async () => {
  const manager = await hireManager();

  await renderRequest(manager, await createLeave(manager, {from: request.from}));

  expect(screen.getByText('Cancel request')).toBeOnTheScreen();
  expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
});
