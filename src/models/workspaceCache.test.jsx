import {screen} from '@testing-library/react-native';

import {network} from '../testing/network';
import {renderApp, restartApp} from '../testing/renderApp';
import {createStockedShop} from '../testing/selling';

test('the statement with its balances and breakdowns is available after an offline start', async () => {
  const {shop, product} = await createStockedShop();
  await shop.createSale(product, {qty: 3});
  const platform = await renderApp({account: shop.owner, path: 'finance'});
  await screen.findByText('Oolong Tin');
  await screen.findByText('You owe now');
  network.setOnline(false);

  await restartApp(platform, {path: 'finance'});

  expect(await screen.findAllByText('$42.00')).not.toHaveLength(0);
  expect(screen.getByText('You owe now')).toBeOnTheScreen();
  expect(screen.getByText('Oolong Tin')).toBeOnTheScreen();
});
