import {screen} from '@testing-library/react-native';

import {
  buildInstantFromNow,
  connectChannel,
  createDraft,
  createPublishedActivity,
} from '../../../testing/activities';
import {createRefusal, network} from '../../../testing/network';
import {pressButton, pressControl, renderApp} from '../../../testing/renderApp';
import {createStockedShop, renderPointOfSale} from '../../../testing/selling';
import {hireMember} from '../../../testing/staff';

async function renderList() {
  const stockedShop = await createStockedShop();
  await renderApp({account: stockedShop.shop.owner, path: 'sales/activities'});
  return stockedShop;
}

test('the empty list leads to a new activity', async () => {
  await renderList();

  await pressButton('Create an activity');

  expect(await screen.findByText('Start blank')).toBeOnTheScreen();
});

test.each([
  [-1, '3 days left'],
  [5.5, 'Starts in 5 hours'],
])('a published activity that starts in %d hours says "%s"', async (hours, timing) => {
  const {shop, product} = await renderList();

  await createPublishedActivity(shop, product, {start: buildInstantFromNow(hours)});

  expect(await screen.findByText('Published')).toBeOnTheScreen();
  expect(screen.getByText(timing)).toBeOnTheScreen();
});

test('a card follows its orders live', async () => {
  const {shop, product} = await renderList();
  const activity = await createPublishedActivity(shop, product);
  await screen.findByText('0 of 5 sold');

  await (await connectChannel(shop)).sendOrder(activity, {qty: 5});

  expect(await screen.findByText('Sold out')).toBeOnTheScreen();
  expect(screen.getByText('5 of 5 sold')).toBeOnTheScreen();
});

test('the list is filtered by state', async () => {
  const {shop, product} = await renderList();
  await createPublishedActivity(shop, product);
  await createDraft(shop, product, {title: 'Spring Box'});

  await pressControl('radio', 'Drafts');

  expect(await screen.findByText('Spring Box')).toBeOnTheScreen();
  expect(screen.queryByText('Winter Tea Box')).not.toBeOnTheScreen();
});

test('a filter without a match offers to show all', async () => {
  const {shop, product} = await renderList();
  await createDraft(shop, product);
  await pressControl('radio', 'Ended');

  await pressButton('Show all activities');

  expect(await screen.findByText('Winter Tea Box')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  network.interceptRoute('GET /activities', () => createRefusal(500));

  await renderList();

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('a manager is not offered activities', async () => {
  const {shop} = await createStockedShop();

  await renderPointOfSale(await hireMember(shop, {role: 'manager'}), {path: 'sales/activities'});

  expect(screen.queryByText('Activities')).not.toBeOnTheScreen();
});
