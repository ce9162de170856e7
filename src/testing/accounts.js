// Reaches the test server's mail outbox and stand-in identity provider.
import {createHash, randomBytes} from 'node:crypto';

import {waitFor} from '@testing-library/react-native';

import {directFetch} from './network';
import {callApi, createEmail} from './shop';

/** Resolve to the text of the newest mail to `recipient`. The server sends mail after it has answered. */
export function waitForMailText(recipient) {
  return waitFor(async () => {
    const mails = await callApi(`GET /dev/mails?recipient=${encodeURIComponent(recipient)}`);
    return mails.at(-1).text;
  });
}

async function fetchRedirectUrl(url, options) {
  return (await directFetch(url, {redirect: 'manual', ...options})).headers.get('Location');
}

/** Sign in at the provider as `email`, as the phone's browser does, and resolve to the grant. */
export async function authorizeAs(email) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    client_id: 'demo',
    redirect_uri: 'com.shoplark.app:/sign-in',
    state: 'state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  const providerUrl = await fetchRedirectUrl(`${process.env.TEST_API_URL}/auth/social/authorize?${query}`);
  const body = new URLSearchParams({name: 'Robin Okafor', email});
  const callbackUrl = await fetchRedirectUrl(providerUrl, {method: 'POST', body});
  return {code: new URL(await fetchRedirectUrl(callbackUrl)).searchParams.get('code'), codeVerifier};
}

/** Like `createUser`, for an account without a password. `tokens` are those of its first session. */
export async function createSocialUser() {
  const email = createEmail();
  const tokens = await callApi('POST /auth/social', {
    body: {provider: 'demo', ...(await authorizeAs(email))},
  });
  return {email, tokens, callApi: (route, body) => callApi(route, {body, accessToken: tokens.accessToken})};
}
