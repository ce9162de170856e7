// Steps of the clock card, for tests that render the whole app.
import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from './renderApp';

/** Resolve to the clock's button `name`, once it accepts a press. */
export function findClockButton(name) {
  return screen.findByRole('button', {name, busy: false});
}

export async function pressClockButton(name) {
  await userEvent.press(await findClockButton(name));
}

/** Open the Staff tab as `account`, and wait for the clock. */
export async function renderClock(account, options) {
  const platform = await renderApp({account, path: 'staff', ...options});
  await findClockButton(/^Clock (In|Out)$/);
  return platform;
}
