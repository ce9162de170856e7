// A device's sync queue on the real HTTP client, against a small in-memory model of the API.
import {createMemoryStorage, createMemoryTokenStorage} from './fakePlatform';
import {createRefusal, failConnection, network} from './network';
import {ConnectionModel} from '../models/ConnectionModel';
import {SyncQueueModel} from '../models/SyncQueueModel';
import {createHttpClient} from '../services/api/httpClient';
import {createSale} from '../services/api/sales';
import {createDeviceStorage} from '../services/deviceStorage';
import {createLockManager} from '../utils/async';

export const QUEUE_KEY_PREFIX = 'queue:company-1:';
export const SLOW_RESPONSE_MS = 5000;

export function createTokens(generation, {userId = 'user-1', lifetimeSeconds = 900} = {}) {
  const claims = {sub: userId, generation, exp: Date.now() / 1000 + lifetimeSeconds};
  const token = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
  return {accessToken: token, refreshToken: token};
}

function delayResponse(createResponse) {
  return new Promise(resolve => setTimeout(() => resolve(createResponse()), SLOW_RESPONSE_MS));
}

/** Each `POST /sales` takes the next outcome from `server.outcomes`, and succeeds once there are none. */
export function createModelServer() {
  const server = {outcomes: [], requests: [], bookedIds: [], tokens: createTokens(0), refreshCount: 0};

  function bookSale({id}) {
    if (!server.bookedIds.includes(id)) {
      server.bookedIds.push(id);
    }
    return Response.json({id}, {status: 201});
  }

  const responders = {
    success: bookSale,
    lostRequest: failConnection,
    lostResponse: body => bookSale(body) && failConnection(),
    slowSuccess: body => delayResponse(() => bookSale(body)),
    slowRefusal: () => delayResponse(() => createRefusal(409)),
    refusal: () => createRefusal(409),
    serverError: () => createRefusal(500),
    rateLimit: () => createRefusal(429),
    captivePortal: () => new Response('<html></html>', {headers: {'Content-Type': 'text/html'}}),
  };

  network.interceptRoute('POST /auth/refresh', async () => {
    server.refreshCount += 1;
    server.tokens ??= createTokens(server.refreshCount);
    return Response.json(server.tokens);
  });
  network.interceptRoute('POST /sales', async request => {
    if (request.headers.get('Authorization') !== `Bearer ${server.tokens?.accessToken}`) {
      return createRefusal(401, 'invalid_token');
    }
    const body = await request.json();
    server.requests.push(body);
    return responders[server.outcomes.shift() ?? 'success'](body);
  });
  return Object.assign(server, {expireAccessToken: () => void (server.tokens = null)});
}

export function createDevice(server) {
  return {
    keyValueStorage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage(server.tokens),
    runExclusive: createLockManager(),
    connection: ConnectionModel.create(),
  };
}

/** Start a queue on `device`, as the app does at launch or in a new browser tab. */
export async function openQueue(device, {userId = 'user-1'} = {}) {
  const http = createHttpClient({
    baseUrl: 'https://shoplark.test',
    tokenStorage: device.tokenStorage,
    onSessionExpired: () => {},
    onReachabilityChange: () => {},
  });
  const queue = SyncQueueModel.create(
    {},
    {
      storage: createDeviceStorage(device),
      connection: device.connection,
      userId,
      keyPrefix: QUEUE_KEY_PREFIX,
      handlers: {sale: {sendRequest: body => createSale(http, body), applyResponse: async () => {}}},
      getLastServerTime: () => null,
    },
  );
  await http.tokenManager.restoreTokens();
  await queue.restoreQueue();
  return queue;
}

/** Advance the fake timers until `promise` settles, and settle like it. */
export async function waitUntilSettled(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => void (isSettled = true));
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return promise;
}
