import {screen} from '@testing-library/react-native';

import {loseResponse, network} from './network';
import {pressButton} from './renderApp';

/** Press the button `name`. The server applies the request to `route`, and the form offers Retry. */
export async function submitWithLostResponse(name, route) {
  const restoreRoute = network.interceptRoute(route, loseResponse);
  await pressButton(name);
  await screen.findByRole('button', {name: 'Retry'});
  restoreRoute();
}
