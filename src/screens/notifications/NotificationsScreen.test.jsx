import {screen} from '@testing-library/react-native';

import {NOTIFICATION_KINDS} from './notificationKinds';
import openApi from '../../../server/openapi.json';
import {pressButton, renderApp, waitUntilTextIsGone} from '../../testing/renderApp';
import {createShop} from '../../testing/shop';
import {createApplicant, hireMember, setHourlyRate} from '../../testing/staff';

let shop;

beforeEach(async () => {
  shop = await createShop();
});

test('every NotificationKind of the API has a text', () => {
  const kinds = openApi.components.schemas.NotificationKind.enum;

  expect(kinds.filter(kind => !NOTIFICATION_KINDS[kind]?.text)).toEqual([]);
});

test('an empty list says what will appear', async () => {
  await renderApp({account: shop.owner, path: 'notifications'});

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('a new application raises the unread badge live, and its notification opens it', async () => {
  await renderApp({account: shop.owner});
  await screen.findByText('Live');
  await createApplicant(shop);

  await pressButton('Notifications, 1 unread');
  await pressButton('Nia Bello applied to join');

  expect(await screen.findByText('Job details')).toBeOnTheScreen();
});

describe('with two unread notifications', () => {
  beforeEach(async () => {
    await Promise.all([createApplicant(shop), createApplicant(shop, {fullName: 'Luis Ortega'})]);
    await renderApp({account: shop.owner, path: 'notifications'});
  });

  test('opening one marks only that one read', async () => {
    await pressButton('Nia Bello applied to join');
    await screen.findByText('Job details');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('Mark all read marks both', async () => {
    await pressButton('Mark all read');
    await waitUntilTextIsGone(/^(New|Mark all read)$/);

    expect((await shop.owner.callApi('GET /badges')).unreadNotificationCount).toBe(0);
  });
});

test('the owner is told of a member’s new bank account, and can open that member', async () => {
  const cashier = await hireMember(shop);
  await cashier.callApi('PATCH /me/employee', {bankAccount: 'GB00 1111 2222'});
  await renderApp({account: shop.owner, path: 'notifications'});

  await pressButton('Ana Ruiz changed their bank account');

  expect(await screen.findByText('•••• 2222')).toBeOnTheScreen();
});

test('a member is told of a change of pay, and can open their profile', async () => {
  const cashier = await hireMember(shop);
  await setHourlyRate(shop, cashier, '18.00');
  await renderApp({account: cashier, path: 'notifications'});

  await pressButton('Sam Patel changed your pay');

  expect(await screen.findByText('$18.00 an hour')).toBeOnTheScreen();
});
