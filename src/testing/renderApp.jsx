import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Dimensions, Linking} from 'react-native';

import {App} from '../App';
import {createFakePlatform, createMemoryStorage} from './fakePlatform';
import {renderWithMountedQueries} from './mountedQueries';
import {loseResponse, network} from './network';
import {createSession, PASSWORD} from './shop';
import {createLockManager} from '../utils/async';

export const PHONE_WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
export const DESKTOP_WINDOW = {width: 1440, height: 900, scale: 1, fontScale: 1};

/**
 * Start the whole app against the test server, signed in as `account` if given, at the link `path`.
 * Passing the `platform` of an earlier call restarts the app on the same device.
 */
export async function renderApp({
  account,
  path,
  platform = createFakePlatform(),
  window = PHONE_WINDOW,
} = {}) {
  if (account) {
    await platform.tokenStorage.writeTokens(await createSession(account));
  }
  // Locks do not survive a restart.
  platform.runExclusive = createLockManager();
  Dimensions.set({window, screen: window});
  Linking.getInitialURL.mockResolvedValue(path ? `shoplark://app/${path}` : null);
  renderWithMountedQueries(<App platform={platform} apiUrl={process.env.TEST_API_URL} />);
  return platform;
}

/** Kill the app and start it again on the same device. */
export function restartApp(platform, options) {
  // Work that the killed app had begun must not reach the storage.
  const {entries, ...methods} = platform.keyValueStorage;
  Object.keys(methods).forEach(name => (platform.keyValueStorage[name] = () => new Promise(() => {})));
  platform.keyValueStorage = createMemoryStorage(entries);
  screen.unmount();
  return renderApp({platform, ...options});
}

/** Wait for the control with `role` and the accessible `name`, and press it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Press the button `name`, whose request to `route` is applied but not answered, and wait for Retry. */
export async function pressWithLostResponse(name, route) {
  const restoreRoute = network.interceptRoute(route, loseResponse);
  await pressButton(name);
  await screen.findAllByRole('button', {name: 'Retry'});
  restoreRoute();
}

/** Replace the text of the input labeled `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export function waitUntilTextIsGone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function signIn({email, password = PASSWORD}) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Sign out from any tab of the phone layout. */
export async function signOut() {
  await pressControl('tab', 'Dashboard');
  await pressButton('Settings');
  await pressButton('Sign out');
  await userEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));
  await screen.findByLabelText('Password');
}
