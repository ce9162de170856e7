import fc from 'fast-check';

import {createMemoryStorage} from '../testing/fakePlatform';
import {createDevice, createModelServer, openQueue, waitUntilSettled} from '../testing/queueHarness';
import {createLockManager} from '../utils/async';

const SEED = 20270108;
const RUN_COUNT = 300;
const DRAIN_TIME_MS = 30 * 60_000;

const outcomeArbitrary = fc.constantFrom(
  'success',
  'lostRequest',
  'lostResponse',
  'slowSuccess',
  'serverError',
  'rateLimit',
  'captivePortal',
);
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'sell',
    'sell',
    'sell',
    'sellAndKill',
    'restart',
    'expireToken',
    'toggleOnline',
    'wait',
  ),
  durationMs: fc.constantFrom(0, 500, 2500, 20_000),
  microtaskCount: fc.nat(60),
});

/** Stop `queue` as a killed process would: its pending and future storage calls never finish. */
function killApp(device, queue) {
  queue.stopQueue();
  const {entries, ...methods} = device.keyValueStorage;
  Object.keys(methods).forEach(name => (device.keyValueStorage[name] = () => new Promise(() => {})));
  return {...device, keyValueStorage: createMemoryStorage(entries), runExclusive: createLockManager()};
}

/** Run `steps`, then let the queue drain. Return the ids of the receipts shown and of the sales booked. */
async function runScenario(steps, outcomes) {
  const server = Object.assign(createModelServer(), {outcomes: [...outcomes]});
  const receiptIds = [];
  let device = createDevice(server);
  let queue = await openQueue(device);

  async function restartApp() {
    device = killApp(device, queue);
    queue = await openQueue(device);
  }

  const actions = {
    async sell({id}) {
      await waitUntilSettled(queue.submitItem('sale', {id}));
      receiptIds.push(id);
    },
    async sellAndKill({id, microtaskCount}) {
      queue.submitItem('sale', {id});
      for (let index = 0; index < microtaskCount; index += 1) {
        await Promise.resolve();
      }
      await restartApp();
      // The restored cart opens as a receipt if its id is queued or booked.
      if (queue.itemsById.has(id) || server.bookedIds.includes(id)) {
        receiptIds.push(id);
      }
    },
    restart: restartApp,
    expireToken: server.expireAccessToken,
    toggleOnline: () => device.connection.setDeviceOnline(!device.connection.isDeviceOnline),
    wait: () => {},
  };

  for (const [index, step] of steps.entries()) {
    await actions[step.action]({...step, id: `sale-${index}`});
    queue.replayQueue();
    await jest.advanceTimersByTimeAsync(step.durationMs);
  }
  device.connection.setDeviceOnline(true);
  queue.replayQueue();
  await jest.advanceTimersByTimeAsync(DRAIN_TIME_MS);
  return {receiptIds, bookedIds: server.bookedIds};
}

test('every sale with a receipt is booked exactly once and in order, under any mix of faults', async () => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {minLength: 5, maxLength: 20}),
    fc.array(outcomeArbitrary, {minLength: 5, maxLength: 25}),
    async (steps, outcomes) => {
      const {receiptIds, bookedIds} = await runScenario(steps, outcomes);

      expect(bookedIds).toEqual(receiptIds);
    },
  );

  await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT});
});
