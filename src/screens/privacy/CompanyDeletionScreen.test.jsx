import {screen} from '@testing-library/react-native';

import {scheduleCompanyDeletion} from '../../testing/privacy';
import {fillField, pressButton, renderApp} from '../../testing/renderApp';
import {createShop, PASSWORD} from '../../testing/shop';
import {hireMember} from '../../testing/staff';

test('a sole owner deletes the company, and can then delete their own data', async () => {
  const shop = await createShop();
  await renderApp({account: shop.owner, path: 'your-data/delete'});

  await pressButton('Delete the company');
  await fillField('Company name', 'Corner Tea');
  await fillField('Your password', PASSWORD);
  await pressButton('Delete in 30 days');
  await screen.findByText('Corner Tea is going to be deleted');
  await pressButton('Back');

  expect(await screen.findByText('Delete my data')).toBeOnTheScreen();
});

test('a sole owner is led to the team to choose a new owner', async () => {
  const shop = await createShop();
  await hireMember(shop);
  await renderApp({account: shop.owner, path: 'your-data/delete'});

  await pressButton('Choose a new owner');

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

test('the owner cancels a scheduled deletion from the dashboard', async () => {
  const shop = await createShop();
  await scheduleCompanyDeletion(shop);
  await renderApp({account: shop.owner});

  await pressButton('View');
  await pressButton('Cancel deletion');

  expect(await screen.findByText('Deletion cancelled')).toBeOnTheScreen();
  expect((await shop.owner.callApi('GET /companies')).items).toMatchObject([{deletionDueAt: null}]);
});

test('a cashier’s open dashboard announces the deletion', async () => {
  const shop = await createShop();
  await renderApp({account: await hireMember(shop)});
  await screen.findByLabelText('Sales today: $0.00');

  await scheduleCompanyDeletion(shop);

  expect(await screen.findByText(/^This company will be deleted on/)).toBeOnTheScreen();
});
