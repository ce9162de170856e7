import {waitFor} from '@testing-library/react-native';

import {pressControl, renderApp} from './testing/renderApp';
import {createShop} from './testing/shop';

test('hides the splash screen once the stored state has been read', async () => {
  const platform = await renderApp();

  await waitFor(() => expect(platform.hideSplashScreen).toHaveBeenCalledTimes(1));
});

test('applies the chosen appearance to the system’s own views', async () => {
  const {owner} = await createShop();
  const platform = await renderApp({account: owner, path: 'settings'});

  await pressControl('radio', 'Dark');

  expect(platform.applyAppearance).toHaveBeenLastCalledWith('dark');
});
