import {screen} from '@testing-library/react-native';

import {fillField, pressButton, renderApp} from '../../testing/renderApp';

test('a password reset starts with the email that was typed to sign in', async () => {
  await renderApp();
  await fillField('Email', 'typed@example.com');

  await pressButton('Forgot password?');
  await pressButton('Send code');

  expect(await screen.findByText(/^If typed@example.com has an account/)).toBeOnTheScreen();
});
