import {screen} from '@testing-library/react-native';

import {pressButton, pressControl, renderApp} from '../../../testing/renderApp';
import {createShop} from '../../../testing/shop';
import {createApplicant, hireMember, rejectApplicant} from '../../../testing/staff';
import {createApprovedLeave, createLeave} from '../../../testing/timeAndPay';

let shop;

beforeEach(async () => {
  shop = await createShop();
});

test('a new application raises the Staff badge and the dashboard count live', async () => {
  await renderApp({account: shop.owner});
  await screen.findByText('Live');

  await createApplicant(shop);

  expect(await screen.findByLabelText('Staff, 1 waiting')).toBeOnTheScreen();
  expect(await screen.findByLabelText('To approve: 1')).toBeOnTheScreen();
});

test('a decision on another device clears the Staff badge and the dashboard count live', async () => {
  const applicant = await createApplicant(shop);
  await renderApp({account: shop.owner});
  await screen.findByLabelText('Staff, 1 waiting');

  await rejectApplicant(shop, applicant);

  expect(await screen.findByLabelText('Staff')).toBeOnTheScreen();
  expect(await screen.findByLabelText('To approve: 0')).toBeOnTheScreen();
});

test('the dashboard count opens a list that receives new applications live', async () => {
  await renderApp({account: shop.owner});
  await pressButton('To approve: 0');
  await screen.findByText('Nothing to approve');

  await createApplicant(shop);

  expect(await screen.findByText('Nia Bello')).toBeOnTheScreen();
});

test('Decided lists approvals and rejections, and nothing that waits', async () => {
  await Promise.all([createApplicant(shop), hireMember(shop)]);
  await rejectApplicant(shop, await createApplicant(shop, {fullName: 'Luis Ortega'}));
  await renderApp({account: shop.owner, path: 'approvals'});

  await pressControl('radio', 'Decided');

  expect(await screen.findByRole('button', {name: /Ana Ruiz/})).toHaveTextContent(/Approved/);
  expect(screen.getByRole('button', {name: /Luis Ortega/})).toHaveTextContent(/Rejected/);
  expect(screen.queryByText('Nia Bello')).not.toBeOnTheScreen();
});

test('Decided lists approved leave, and no pending request', async () => {
  const cashier = await hireMember(shop);
  await createLeave(cashier, {from: '2027-03-01'});
  await createApprovedLeave(shop, cashier, {type: 'sick', from: '2027-03-02'});
  await renderApp({account: await hireMember(shop, {role: 'manager'}), path: 'approvals'});

  await pressControl('radio', 'Decided');

  expect(await screen.findByText(/^Sick · Mar 2/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Annual/)).not.toBeOnTheScreen();
});

test('a manager’s Approvals hold no applications', async () => {
  const [manager] = await Promise.all([hireMember(shop, {role: 'manager'}), createApplicant(shop)]);

  await renderApp({account: manager, path: 'approvals'});

  expect(await screen.findByText('Your team’s leave requests arrive here.')).toBeOnTheScreen();
  expect(screen.queryByText('Nia Bello')).not.toBeOnTheScreen();
});
