import {screen} from '@testing-library/react-native';

import {connectChannel, createChannelClient} from '../../testing/activities';
import {pressButton, renderApp} from '../../testing/renderApp';
import {createShop} from '../../testing/shop';

const API_KEY_PATTERN = /^slk_/;

async function renderOnlineChannel({owner}) {
  await renderApp({account: owner, path: 'settings'});
  await pressButton(/Online channel/);
}

async function readShownKey() {
  return (await screen.findByText(API_KEY_PATTERN)).props.children;
}

async function isAuthenticated(channel) {
  return (await channel.settleOrders(['WEB-1'])).code !== 'invalid_api_key';
}

test('a new key is shown once, and afterwards only by its last characters', async () => {
  await renderOnlineChannel(await createShop());
  await pressButton('Create API key');
  const apiKey = await readShownKey();

  await pressButton('Back');
  await pressButton(/Online channel/);

  expect(await screen.findByText(`•••• ${apiKey.slice(-4)}`)).toBeOnTheScreen();
  expect(screen.queryByText(API_KEY_PATTERN)).not.toBeOnTheScreen();
});

test('a replacement key works and the earlier one does not', async () => {
  const shop = await createShop();
  const earlierChannel = await connectChannel(shop);
  await renderOnlineChannel(shop);

  await pressButton('Replace key');
  await pressButton('Replace');

  expect(await isAuthenticated(createChannelClient(await readShownKey()))).toBe(true);
  expect(await isAuthenticated(earlierChannel)).toBe(false);
});
