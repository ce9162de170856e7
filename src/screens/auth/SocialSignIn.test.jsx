import {screen, waitFor} from '@testing-library/react-native';

import {authorizeAs} from '../../testing/accounts';
import {network} from '../../testing/network';
import {fillField, pressButton, renderApp, signOut} from '../../testing/renderApp';
import {createEmail, createShop, createUser, PASSWORD} from '../../testing/shop';

const BUTTON_LABEL = 'Continue with Demo ID';

/** Press the provider's button. `authorize` stands for what happens in the browser. */
async function startSignIn(authorize) {
  const platform = await renderApp();
  platform.authorizeWithProvider.mockImplementation(authorize);
  await pressButton(BUTTON_LABEL);
}

test('a new identity gets an account', async () => {
  await startSignIn(() => authorizeAs(createEmail()));

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

test('an email that has a password account is connected with that password', async () => {
  const {owner} = await createShop();
  await startSignIn(() => authorizeAs(owner.email));

  await fillField('Shoplark password', PASSWORD);
  await pressButton('Connect and sign in');

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeOnTheScreen();
});

test('a wrong password does not connect the account', async () => {
  const {email} = await createUser();
  await startSignIn(() => authorizeAs(email));

  await fillField('Shoplark password', 'wrong password');
  await pressButton('Connect and sign in');

  expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
});

test('declining sends nothing and shows no error', async () => {
  await startSignIn(async () => null);

  await pressButton('Sign in');
  await screen.findByText('Enter your email address.');

  expect(network.countRequests('POST /auth/social')).toBe(0);
  expect(screen.queryByText('The sign-in page couldn’t be opened')).not.toBeOnTheScreen();
});

test('a browser that does not open is reported', async () => {
  await startSignIn(() => Promise.reject(new Error('No browser')));

  expect(await screen.findByText('The sign-in page couldn’t be opened')).toBeOnTheScreen();
});

test('a grant that the server refuses is reported', async () => {
  await startSignIn(async () => ({...(await authorizeAs(createEmail())), code: 'unknown'}));

  expect(await screen.findByText(/sign-in .* Try again/)).toBeOnTheScreen();
});

test('a server without providers or mail offers only the password', async () => {
  network.interceptRoute('GET /auth/options', () => Response.json({canSendMail: false, providers: []}));

  await renderApp();
  await waitFor(() => expect(network.countRequests('GET /auth/options')).toBe(1));

  expect(screen.queryByText(/^(Continue with|Forgot password|or$)/)).not.toBeOnTheScreen();
});

test('signing out does not discard the request for the providers', async () => {
  await renderApp({account: (await createShop()).owner});

  await signOut();
  await screen.findByText(BUTTON_LABEL);

  expect(network.countRequests('GET /auth/options')).toBe(1);
});
