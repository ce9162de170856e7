import {screen, waitFor} from '@testing-library/react-native';

import {
  connectChannel,
  createPublishedActivity,
  listActivities,
  listReceivableRefs,
} from './testing/activities';
import {publishFromFirstStep, renderBuilder} from './testing/activityBuilder';
import {pressButton, pressControl, renderApp} from './testing/renderApp';
import {createStockedShop} from './testing/selling';

test('a draft without a cover is blocked, and is published once it has one', async () => {
  const {shop} = await renderBuilder({coverPath: null});

  await publishFromFirstStep();
  await waitFor(() => expect(screen.getAllByText('Add a cover photo.').length).toBe(2));
  expect(await listActivities(shop)).toMatchObject([{status: 'draft'}]);

  await pressButton(/Add a cover photo/);
  await pressButton('Choose photo');
  await screen.findByText('Replace');
  await publishFromFirstStep();
  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

test('an order delivered twice makes one online sale and one receivable', async () => {
  const {shop, product} = await createStockedShop();
  const activity = await createPublishedActivity(shop, product);
  const channel = await connectChannel(shop);
  await renderApp({account: shop.owner});
  await screen.findByText('Live');

  await channel.sendOrder(activity, {externalRef: 'WEB-1'});
  await channel.sendOrder(activity, {externalRef: 'WEB-1'});

  expect(await screen.findByLabelText('Sales today: $24.00')).toBeOnTheScreen();
  await pressControl('tab', 'Sales');
  await pressControl('radio', 'Activities');
  await pressButton(/1 of 5 sold/);
  expect(await screen.findByLabelText('Owed to you: $24.00')).toBeOnTheScreen();
  expect(await shop.listSales()).toMatchObject([{channel: 'online'}]);
  expect(await listReceivableRefs(shop)).toEqual(['WEB-1']);
});
