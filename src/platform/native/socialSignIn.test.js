import {readFileSync} from 'node:fs';

import {authorize} from 'react-native-app-auth';

import {authorizeWithProvider} from './socialSignIn';

jest.mock('react-native-app-auth', () => ({authorize: jest.fn()}));

const REQUEST = {apiUrl: 'https://shoplark.test', providerId: 'demo'};

function rejectAuthorization(code, message) {
  authorize.mockRejectedValue(Object.assign(new Error(message), {code}));
}

beforeEach(() => {
  authorize.mockResolvedValue({authorizationCode: 'code-1', codeVerifier: 'verifier-1'});
});

test('resolves to the code and its verifier', async () => {
  expect(await authorizeWithProvider(REQUEST)).toEqual({code: 'code-1', codeVerifier: 'verifier-1'});
});

test('authorizes through the server and leaves the code exchange to it', async () => {
  await authorizeWithProvider(REQUEST);

  expect(authorize.mock.lastCall[0]).toMatchObject({
    clientId: 'demo',
    redirectUrl: 'com.shoplark.app:/sign-in',
    serviceConfiguration: {authorizationEndpoint: 'https://shoplark.test/auth/social/authorize'},
    skipCodeExchange: true,
  });
});

test('asks the browser not to keep the session with the provider', async () => {
  await authorizeWithProvider(REQUEST);

  expect(authorize.mock.lastCall[0]).toMatchObject({
    iosPrefersEphemeralSession: true,
    androidPrefersEphemeralSession: true,
  });
});

test.each([
  ['android/app/build.gradle', scheme => `appAuthRedirectScheme: "${scheme}"`],
  ['ios/Shoplark/Info.plist', scheme => `<string>${scheme}</string>`],
])('%s registers the scheme of the redirect URL', async (filePath, buildExpectedText) => {
  await authorizeWithProvider(REQUEST);

  const [scheme] = authorize.mock.lastCall[0].redirectUrl.split(':');
  expect(readFileSync(filePath, 'utf8')).toContain(buildExpectedText(scheme));
});

test.each([
  ['declines at the provider', 'access_denied', 'access_denied'],
  ['closes the browser on Android', 'authentication_error', 'User cancelled flow'],
  ['reopens the app from the Android launcher', 'authentication_error', 'Data intent is null'],
  [
    'closes the browser on iOS',
    'authentication_failed',
    'Not completed. (org.openid.appauth.general error -3.)',
  ],
])('resolves to null when the user %s', async (_description, code, message) => {
  rejectAuthorization(code, message);

  expect(await authorizeWithProvider(REQUEST)).toBeNull();
});

test.each([
  ['temporarily_unavailable', 'temporarily_unavailable'],
  ['browser_not_found', 'No Activity found to handle Intent'],
  ['authentication_failed', 'Not completed. (org.openid.appauth.general error -5.)'],
])('rejects on the error code %s', async (code, message) => {
  rejectAuthorization(code, message);

  await expect(authorizeWithProvider(REQUEST)).rejects.toThrow(message);
});
