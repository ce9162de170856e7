import {screen} from '@testing-library/react-native';

import {createRefusal, network} from '../../testing/network';
import {pressButton, renderApp} from '../../testing/renderApp';
import {createShop} from '../../testing/shop';
import {createApplicant} from '../../testing/staff';

let shop;

beforeAll(async () => {
  shop = await createShop();
  await createApplicant(shop);
});

describe.each([
  ['approvals', 'GET /entry-applications', 'Nia Bello'],
  ['invites', 'GET /invite-codes', /Used by Nia Bello/],
  ['team', 'GET /employees', 'Sam Patel'],
  ['notifications', 'GET /notifications', 'Nia Bello applied to join'],
  ['settings/audit-log', 'GET /audit-entries', 'Sam Patel created an invite'],
  ['leave', 'GET /leave', 'No leave yet'],
  ['payroll', 'GET /payroll-periods', 'In progress'],
])('the list at %s', (path, route, rowText) => {
  test('loads on Retry after a server error', async () => {
    const restoreRoute = network.interceptRoute(route, () => createRefusal(500));
    network.setAllowsSockets(false);
    await renderApp({account: shop.owner, path});
    await screen.findByText('This couldn’t be loaded');

    restoreRoute();
    await pressButton('Retry');

    expect(await screen.findByText(rowText)).toBeOnTheScreen();
  });

  test('keeps its rows under a banner while offline', async () => {
    await renderApp({account: shop.owner, path});
    await screen.findByText(rowText);

    network.setOnline(false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText(rowText)).toBeOnTheScreen();
  });
});
