import {createHttpClient} from './httpClient';
import {createMemoryTokenStorage} from '../../testing/fakePlatform';
import {createRefusal, failConnection, network, stallRequest} from '../../testing/network';
import {createTokens, waitUntilSettled} from '../../testing/queueHarness';

const OLD_TOKENS = createTokens(0);
const NEW_TOKENS = createTokens(1);
const EXPIRED_TOKENS = createTokens(0, {lifetimeSeconds: -60});

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  serveApi(NEW_TOKENS);
});

/** Answer a refresh with `tokens`, and accept only their access token. */
function serveApi(tokens) {
  network.interceptRoute('POST /auth/refresh', () => Response.json(tokens));
  network.interceptRoute('GET /me', ({headers}) =>
    headers.get('Authorization') === `Bearer ${tokens.accessToken}`
      ? Response.json({companyId: headers.get('X-Company-Id')})
      : createRefusal(401),
  );
}

async function createClient(tokens) {
  const options = {
    baseUrl: 'https://shoplark.test',
    tokenStorage: createMemoryTokenStorage(tokens),
    onSessionExpired: jest.fn(),
    onReachabilityChange: jest.fn(),
  };
  const http = createHttpClient(options);
  await http.tokenManager.restoreTokens();
  return {http, ...options};
}

test('a company client selects its membership', async () => {
  const {http} = await createClient(NEW_TOKENS);

  expect(await http.forCompany('company-1').get('/me')).toEqual({companyId: 'company-1'});
});

test('a request times out after 15 s', async () => {
  const {http} = await createClient(NEW_TOKENS);
  network.interceptRoute('GET /me', stallRequest);
  const handleError = jest.fn();

  http.get('/me').catch(handleError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({code: 'timeout', isRefusal: false}));
});

test.each([
  ['a failed connection', failConnection],
  ['a captive portal', () => new Response('<html>', {headers: {'Content-Type': 'text/html'}})],
  ['a proxy’s 502', () => new Response('Bad Gateway', {status: 502})],
  ['a proxy’s 401', () => new Response('Unauthorized', {status: 401})],
])('%s is reported as an unreachable server', async (_description, interceptor) => {
  const {http, onReachabilityChange} = await createClient(NEW_TOKENS);
  network.interceptRoute('GET /me', interceptor);

  await expect(http.get('/me')).rejects.toMatchObject({message: "Can't reach server", isRefusal: false});
  expect(onReachabilityChange).toHaveBeenLastCalledWith(false);
});

test.each([
  [409, true],
  [422, true],
  [429, false],
  [500, false],
])('status %i keeps the server’s message and has isRefusal %p', async (status, isRefusal) => {
  const {http} = await createClient(NEW_TOKENS);
  network.interceptRoute('GET /me', () => createRefusal(status));

  await expect(http.get('/me')).rejects.toMatchObject({message: `Refused with ${status}`, isRefusal});
});

test.each([
  ['expired', EXPIRED_TOKENS],
  ['rejected', OLD_TOKENS],
])('5 parallel requests with an access token that is %s share one refresh', async (_state, tokens) => {
  const {http} = await createClient(tokens);

  await Promise.all(Array.from({length: 5}, () => http.get('/me')));

  expect(network.countRequests('POST /auth/refresh')).toBe(1);
});

test('refreshed tokens are stored', async () => {
  const {http, tokenStorage} = await createClient(EXPIRED_TOKENS);

  await http.get('/me');

  expect(await tokenStorage.readTokens()).toEqual(NEW_TOKENS);
});

test('a device clock that runs ahead does not cause a refresh before every request', async () => {
  const {http} = await createClient(EXPIRED_TOKENS);
  serveApi(createTokens(1, {lifetimeSeconds: -60}));

  await http.get('/me');
  await http.get('/me');

  expect(network.countRequests('POST /auth/refresh')).toBe(1);
});

test.each([
  ['times out', stallRequest],
  ['cannot connect', failConnection],
  ['gets a 500', () => createRefusal(500)],
])('a refresh that %s keeps the tokens', async (_description, interceptor) => {
  const {http, tokenStorage, onSessionExpired} = await createClient(EXPIRED_TOKENS);
  network.interceptRoute('POST /auth/refresh', interceptor);

  await expect(waitUntilSettled(http.get('/me'))).rejects.toMatchObject({isRefusal: false});

  expect(await tokenStorage.readTokens()).toEqual(EXPIRED_TOKENS);
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test.each(['GET /me', 'POST /auth/refresh'])('a second 401, from %s, ends the session', async route => {
  const {http, tokenStorage, onSessionExpired} = await createClient(OLD_TOKENS);
  network.interceptRoute(route, () => createRefusal(401));

  await expect(http.get('/me')).rejects.toMatchObject({status: 401});

  expect(await tokenStorage.readTokens()).toBeNull();
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a tab does not use the tokens of a user who signed in on another tab', async () => {
  const {http, tokenStorage} = await createClient(EXPIRED_TOKENS);
  await tokenStorage.writeTokens(createTokens(0, {userId: 'user-2'}));

  await expect(http.get('/me')).rejects.toMatchObject({status: 401});

  expect(network.requestLog).toEqual([]);
});

test.each([
  ['the API', () => createRefusal(404), {isRefusal: true, message: 'This file no longer exists.'}],
  ['a proxy', () => new Response('Not found', {status: 404}), {isRefusal: false, code: 'unreachable'}],
])('a binary download recognizes a 404 from %s', async (_description, interceptor, expectedError) => {
  const {http} = await createClient(NEW_TOKENS);
  network.interceptRoute('GET /files/1', interceptor);

  await expect(http.get('/files/1', {}, {responseType: 'arraybuffer'})).rejects.toMatchObject(expectedError);
});
