import {openLiveConnection} from './liveConnection';

let sockets;
let listeners;
let connection;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();
  createdAt = Date.now();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({now: 0});
  jest.spyOn(Math, 'random').mockReturnValue(1);
  globalThis.WebSocket = FakeWebSocket;
  sockets = [];
  listeners = {onEvent: jest.fn(), onStatusChange: jest.fn(), onForbidden: jest.fn()};
  connection = openLiveConnection({
    apiUrl: 'https://shoplark.test',
    companyId: 'company-1',
    tokenManager: {getAccessToken: async () => 'old-token', refreshAccessToken: async () => 'new-token'},
    ...listeners,
  });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  connection.closeConnection();
  Math.random.mockRestore();
});

function receiveEvent(type) {
  sockets.at(-1).onmessage({data: JSON.stringify({type})});
}

function readFirstMessage() {
  sockets.at(-1).onopen();
  return JSON.parse(sockets.at(-1).send.mock.calls[0][0]);
}

/** Close the socket from the server's side, and resolve to the delay until the next one opens. */
async function dropSocket(code = 1006) {
  const closedAt = Date.now();
  sockets.at(-1).onclose({code});
  await jest.advanceTimersToNextTimerAsync();
  return sockets.at(-1).createdAt - closedAt;
}

test('the token travels in the first message and not in the URL', () => {
  expect(sockets[0].url).toBe('wss://shoplark.test/live');
  expect(readFirstMessage()).toEqual({accessToken: 'old-token', companyId: 'company-1'});
});

test('the status is live from the ready event until the socket closes', async () => {
  receiveEvent('ready');
  await dropSocket();

  expect(listeners.onStatusChange.mock.calls).toEqual([[true], [false]]);
});

test('the reconnection delay doubles up to 30 s', async () => {
  const delaysMs = [];
  while (delaysMs.length < 7) {
    delaysMs.push(await dropSocket());
  }

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a ready event resets the reconnection delay', async () => {
  await dropSocket();
  receiveEvent('ready');

  expect(await dropSocket()).toBe(1000);
});

test('a socket that is silent for 45 s is replaced', async () => {
  receiveEvent('ready');

  await jest.advanceTimersByTimeAsync(46_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a heartbeat restarts the idle timeout', async () => {
  await jest.advanceTimersByTimeAsync(40_000);
  receiveEvent('heartbeat');
  await jest.advanceTimersByTimeAsync(40_000);

  expect(sockets).toHaveLength(1);
});

test('close code 4401 reconnects with a refreshed token', async () => {
  await dropSocket(4401);

  expect(readFirstMessage().accessToken).toBe('new-token');
});

test('close code 4403 reports the loss of access', async () => {
  await dropSocket(4403);

  expect(listeners.onForbidden).toHaveBeenCalledTimes(1);
});

test('two immediate reconnections leave one socket open', async () => {
  connection.reconnectNow();
  connection.reconnectNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(sockets.filter(socket => socket.close.mock.calls.length === 0)).toEqual([sockets.at(-1)]);
});

test('a connection that is closed while it waits for a token opens no socket', async () => {
  connection.reconnectNow();
  connection.closeConnection();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets).toHaveLength(1);
});
