import {waitFor} from '@testing-library/react-native';

import {SessionModel} from './SessionModel';
import {getAccount} from '../services/api/account';
import {createHttpClient} from '../services/api/httpClient';
import {createMemoryTokenStorage} from '../testing/fakePlatform';
import {callApi, createSession, createUser} from '../testing/shop';

let user;
let firstTokens;
let http;
let session;

beforeEach(async () => {
  user = await createUser();
  firstTokens = await createSession(user);
  http = createHttpClient({
    baseUrl: process.env.TEST_API_URL,
    tokenStorage: createMemoryTokenStorage(firstTokens),
    onReachabilityChange: () => {},
  });
  session = SessionModel.create({userId: await http.tokenManager.restoreTokens()}, {http});
});

function waitUntilRevoked({accessToken}) {
  return waitFor(() => expect(callApi('GET /me', {accessToken})).rejects.toThrow('answered 401'));
}

test('renewing a session revokes the one that it replaces', async () => {
  await session.renewSession(await createSession(user));

  await waitUntilRevoked(firstTokens);
  expect(await getAccount(http)).toMatchObject({email: user.email});
});

test('the tokens of another user are revoked, and the session continues', async () => {
  const otherTokens = await createSession(await createUser());

  expect(await session.renewSession(otherTokens)).toBe(false);

  await waitUntilRevoked(otherTokens);
  expect(await getAccount(http)).toMatchObject({email: user.email});
});
