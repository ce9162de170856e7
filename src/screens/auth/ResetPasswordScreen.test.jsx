import {screen} from '@testing-library/react-native';

import {waitForMailText} from '../../testing/accounts';
import {fillField, pressButton, renderApp} from '../../testing/renderApp';
import {callApi, createUser} from '../../testing/shop';

const NEW_PASSWORD = 'a brand new password';

let email;
let mailedCode;

beforeEach(async () => {
  ({email} = await createUser());
  await renderApp();
  await pressButton('Forgot password?');
  await fillField('Email', email);
  await pressButton('Send code');
  [mailedCode] = (await waitForMailText(email)).match(/\d{8}/);
});

async function submitReset(code, newPassword) {
  await fillField('Code', code);
  await fillField('New password', newPassword);
  await pressButton('Save and sign in');
}

test('the mailed code sets the new password and signs in', async () => {
  await submitReset(mailedCode, NEW_PASSWORD);

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  expect(await callApi('POST /auth/login', {body: {email, password: NEW_PASSWORD}})).toHaveProperty(
    'accessToken',
  );
});

test('a wrong code is refused, and the new password stays in its field', async () => {
  await submitReset(
    mailedCode.replace(/\d/g, digit => 9 - digit),
    NEW_PASSWORD,
  );

  expect(await screen.findByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('asking for a new code keeps the email address', async () => {
  await pressButton('Send a new code');

  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
});
