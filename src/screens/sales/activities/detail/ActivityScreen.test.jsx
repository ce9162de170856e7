import {screen} from '@testing-library/react-native';

import {
  buildInstantFromNow,
  connectChannel,
  createPublishedActivity,
  listReceivableRefs,
  setChannelMode,
} from '../../../../testing/activities';
import {directFetch, network} from '../../../../testing/network';
import {fillField, pressButton, pressControl, renderApp} from '../../../../testing/renderApp';
import {createStockedShop} from '../../../../testing/selling';

let shop;
let activity;
let channel;

async function renderActivity({channelMode = 'accept', ...fields} = {}) {
  const stockedShop = await createStockedShop();
  shop = stockedShop.shop;
  await setChannelMode(shop, channelMode);
  activity = await createPublishedActivity(shop, stockedShop.product, fields);
  channel = await connectChannel(shop);
  await renderApp({account: shop.owner, path: `activities/${activity.id}`});
  await screen.findByText('Winter Tea Box');
}

async function changeCap(text) {
  await pressButton('Change');
  await fillField('Quantity cap', text);
  await pressButton('Save');
}

test('an unreachable channel leaves the activity publishing, with the last error', async () => {
  await renderActivity({channelMode: 'unreachable'});

  expect(await screen.findByText(/can’t be reached\. Shoplark keeps trying/)).toBeOnTheScreen();
  expect(screen.getByText('Publishing')).toBeOnTheScreen();
});

test('Retry now publishes once the channel is back', async () => {
  await renderActivity({channelMode: 'unreachable'});
  network.interceptRoute(`POST /activities/${activity.id}/retry`, request =>
    setChannelMode(shop, 'accept').then(() => directFetch(request)),
  );

  await pressButton('Retry now');

  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

describe('without orders', () => {
  beforeEach(() => renderActivity());

  test.each([
    ['End now', 'End activity', 'Ended'],
    ['Cancel', 'Cancel activity', 'Cancelled'],
  ])('%s takes the activity off sale', async (action, confirmation, status) => {
    await pressButton(action);
    await pressButton(confirmation);

    expect(await screen.findByText(status)).toBeOnTheScreen();
    expect(screen.queryByText('Change')).not.toBeOnTheScreen();
  });

  test('the cap can change', async () => {
    await changeCap('12');

    expect(await screen.findByText('0 of 12 sold')).toBeOnTheScreen();
  });

  test('a change that the channel refuses is shown', async () => {
    await setChannelMode(shop, 'refuse');

    await changeCap('12');

    expect(await screen.findByText('The online channel doesn’t have your last change')).toBeOnTheScreen();
  });

  test('Copy opens a new draft', async () => {
    await pressButton('Copy');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Winter Tea Box');
  });

  test('offline, the figures stay under a banner', async () => {
    await screen.findByLabelText('Income: $0.00');

    network.setOnline(false);

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByLabelText('Income: $0.00')).toBeOnTheScreen();
  });
});

test('a bar of several days is named by its date range', async () => {
  await renderActivity({end: buildInstantFromNow(30 * 24)});

  await channel.sendOrder(activity, {externalRef: 'WEB-1'});

  expect(await screen.findByLabelText(/ – .*: Sold 1$/)).toBeOnTheScreen();
});

describe('with two orders', () => {
  beforeEach(async () => {
    await renderActivity();
    await channel.sendOrder(activity, {externalRef: 'WEB-1'});
    await channel.sendOrder(activity, {externalRef: 'WEB-2', qty: 2, total: '45.00'});
    await screen.findByText('3 of 5 sold');
    await screen.findByLabelText('Income: $69.00');
    await screen.findByText(/quantity 2/);
  });

  test('the margin and the chart are shown', () => {
    expect(screen.getByLabelText('Margin: $33.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 orders over time')).toBeOnTheScreen();
  });

  test('cancelling is not offered', () => {
    expect(screen.queryByText('Cancel')).not.toBeOnTheScreen();
  });

  test('a cap below what is sold is refused', async () => {
    await changeCap('2');

    expect(await screen.findByText('3 have already been sold.')).toBeOnTheScreen();
  });

  test('an order opens its receipt, which cannot be voided', async () => {
    await pressButton(/WEB-1/);

    expect(await screen.findByText('Not settled yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Void/})).not.toBeOnTheScreen();
  });

  test('the channel’s settlement arrives live', async () => {
    await channel.settleOrders(['WEB-2'], '1.35');

    expect(await screen.findByText('Settled')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Owed to you: $24.00')).toBeOnTheScreen();
  });

  test('an order over the cap is listed as refused', async () => {
    await channel.sendOrder(activity, {externalRef: 'WEB-3', qty: 3});

    await pressControl('radio', 'Refused');

    expect(await screen.findByText('WEB-3')).toBeOnTheScreen();
    expect(screen.getByText('Over the cap')).toBeOnTheScreen();
  });

  test('a payout settles the chosen orders with their fee', async () => {
    await pressButton('Record a payout');
    await pressControl('checkbox', /WEB-2/);
    await fillField('Fee kept by the channel', '0,72');
    await pressButton('Mark as settled');

    expect(await screen.findByText('The margin is before $0.72 in channel fees.')).toBeOnTheScreen();
    expect(await listReceivableRefs(shop)).toEqual(['WEB-2']);
  });

  test('a payout leaves out an order that arrives while its sheet is open', async () => {
    await pressButton('Record a payout');
    await channel.sendOrder(activity, {externalRef: 'WEB-3'});
    await screen.findByText('4 of 5 sold');

    await pressButton('Mark as settled');

    await screen.findByText('2 orders settled');
    expect(await listReceivableRefs(shop)).toEqual(['WEB-3']);
  });

  test('a payout needs an order', async () => {
    await pressButton('Record a payout');
    await pressButton('Clear all');
    await pressButton('Mark as settled');

    expect(await screen.findByText('Choose at least one order.')).toBeOnTheScreen();
  });
});

test('a payout offers an unsettled order beyond the first page of orders', async () => {
  await renderActivity({cap: 60});
  network.setOnline(false);
  const newerRefs = Array.from({length: 50}, (_, index) => `WEB-${index}`);
  await channel.sendOrder(activity, {externalRef: 'OLDEST'});
  await Promise.all(newerRefs.map(externalRef => channel.sendOrder(activity, {externalRef})));
  await channel.settleOrders(newerRefs);
  network.setOnline(true);

  await pressButton('Record a payout');

  expect(screen.getByRole('checkbox', {name: /OLDEST/})).toBeChecked();
});
