import {
  createDevice,
  createModelServer,
  openQueue,
  QUEUE_KEY_PREFIX,
  SLOW_RESPONSE_MS,
  waitUntilSettled,
} from '../testing/queueHarness';

let server;
let device;
let queue;

beforeEach(async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  server = createModelServer();
  device = createDevice(server);
  queue = await openQueue(device);
});

afterEach(() => jest.clearAllTimers());

function submitSale(id) {
  return waitUntilSettled(queue.submitItem('sale', {id}));
}

/** Submit the sales while offline, then go online without replaying. */
async function enqueueSales(...ids) {
  device.connection.setDeviceOnline(false);
  for (const id of ids) {
    await submitSale(id);
  }
  device.connection.setDeviceOnline(true);
}

function listIds(items) {
  return items.map(item => item.id);
}

describe('the first attempt', () => {
  test('is not marked as queued', async () => {
    await submitSale('a');

    expect(server.requests).toEqual([{id: 'a', sentAt: expect.any(String)}]);
  });

  test('leaves nothing in the storage when it succeeds', async () => {
    await submitSale('a');

    expect(device.keyValueStorage.entries.size).toBe(0);
  });

  test('rejects and removes the item when the server refuses in time', async () => {
    server.outcomes = ['refusal'];

    await expect(submitSale('a')).rejects.toMatchObject({status: 409});

    expect(device.keyValueStorage.entries.size).toBe(0);
  });

  test('keeps the item when the refusal comes after the timeout', async () => {
    server.outcomes = ['slowRefusal', ...Array(10).fill('lostRequest')];

    await submitSale('a');
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

    expect(listIds(queue.pendingItems)).toEqual(['a']);
  });

  test('is not sent when the item cannot be stored', async () => {
    device.keyValueStorage.setMany = () => Promise.reject(new Error('disk full'));

    await expect(submitSale('a')).rejects.toThrow('disk full');

    expect(server.requests).toEqual([]);
  });

  test('reports a refused item as queued when it cannot be removed', async () => {
    server.outcomes = ['refusal', 'lostRequest'];
    device.keyValueStorage.removeItem = () => Promise.reject(new Error('read-only storage'));

    await submitSale('a');

    expect(listIds(queue.pendingItems)).toEqual(['a']);
  });

  test('does not overtake pending items', async () => {
    await enqueueSales('a');

    await submitSale('b');

    expect(server.bookedIds).toEqual(['a', 'b']);
  });
});

describe('replay', () => {
  test('sends the author and the age of the item', async () => {
    await enqueueSales('a');
    const [{occurredAt}] = queue.items;
    jest.setSystemTime(Date.parse(occurredAt) + 3_600_000);

    await queue.replayQueue();

    expect(server.requests[0]).toMatchObject({isQueued: true, authorId: 'user-1', occurredAt});
    expect(Date.parse(server.requests[0].sentAt) - Date.parse(occurredAt)).toBe(3_600_000);
  });

  test('keeps the order across a restart when the device clock was set back', async () => {
    await enqueueSales('z');
    jest.setSystemTime(Date.now() - 86_400_000);
    await enqueueSales('a');

    await (await openQueue(device)).replayQueue();

    expect(server.bookedIds).toEqual(['z', 'a']);
  });

  test.each(['lostRequest', 'serverError', 'rateLimit', 'captivePortal'])(
    'retries after %s',
    async outcome => {
      await enqueueSales('a');
      server.outcomes = [outcome];

      await queue.replayQueue();
      await jest.advanceTimersByTimeAsync(1000);

      expect(server.bookedIds).toEqual(['a']);
    },
  );

  test('doubles the delay between retries', async () => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(1).mockReturnValueOnce(1).mockReturnValueOnce(1);
    await enqueueSales('a');
    server.outcomes = Array(3).fill('serverError');

    await queue.replayQueue();
    await jest.advanceTimersByTimeAsync(10_000);

    const sendTimes = server.requests.map(request => Date.parse(request.sentAt));
    expect(sendTimes.map(time => time - sendTimes[0])).toEqual([0, 1000, 3000, 7000]);
  });

  test('acknowledges a booked item while the next request is still unanswered', async () => {
    await enqueueSales('a', 'b');
    server.outcomes = ['success', 'slowSuccess'];

    queue.replayQueue();
    await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS / 2);

    expect(listIds(queue.pendingItems)).toEqual(['b']);
    expect(queue.sentCount).toBe(1);
  });

  test('sends an item that is submitted while it runs', async () => {
    await enqueueSales('a');
    server.outcomes = ['slowSuccess'];

    await waitUntilSettled(Promise.all([queue.replayQueue(), queue.submitItem('sale', {id: 'b'})]));

    expect(server.bookedIds).toEqual(['a', 'b']);
  });

  test('sets a refused item aside and sends the rest', async () => {
    await enqueueSales('a', 'b');
    server.outcomes = ['refusal'];

    await queue.replayQueue();

    expect(listIds(queue.refusedItems)).toEqual(['a']);
    expect(server.bookedIds).toEqual(['b']);
  });

  test('tries a refused item again for the next user of the device', async () => {
    await enqueueSales('a');
    server.outcomes = ['refusal'];
    await queue.replayQueue();

    await (await openQueue(device, {userId: 'user-2'})).replayQueue();

    expect(server.bookedIds).toEqual(['a']);
  });

  test('books three sales once when two browser tabs send them', async () => {
    await enqueueSales('a', 'b', 'c');
    const otherTabQueue = await openQueue(device);

    await Promise.all([queue.replayQueue(), otherTabQueue.replayQueue()]);

    expect(server.bookedIds).toEqual(['a', 'b', 'c']);
    expect(device.keyValueStorage.entries.size).toBe(0);
  });
});

describe('stored items', () => {
  test('of format version 1 are sent', async () => {
    const item = {
      id: 'a',
      kind: 'sale',
      sequence: 1,
      authorId: 'user-9',
      occurredAt: '2027-01-08T15:41:00.000Z',
      lastServerTime: null,
      payload: {id: 'a'},
      refusal: null,
    };
    device.keyValueStorage.entries.set(
      `${QUEUE_KEY_PREFIX}a`,
      JSON.stringify({formatVersion: 1, value: item}),
    );

    await queue.replayQueue();

    expect(server.requests).toMatchObject([{id: 'a', authorId: 'user-9', occurredAt: item.occurredAt}]);
  });

  test.each([
    ['truncated', '{"formatVersion":1,"val'],
    ['of an unknown version', '{"formatVersion":99,"value":{}}'],
    ['of the wrong shape', '{"formatVersion":1,"value":{"id":"a"}}'],
  ])('that are %s are kept and do not block the others', async (_description, text) => {
    await enqueueSales('a', 'b');
    device.keyValueStorage.entries.set(`${QUEUE_KEY_PREFIX}a`, text);

    await (await openQueue(device)).replayQueue();

    expect(server.bookedIds).toEqual(['b']);
    expect([...device.keyValueStorage.entries.values()]).toEqual([text]);
  });
});
