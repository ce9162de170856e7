import {createRefusal, network} from '../testing/network';
import {createDevice, createModelServer, openQueue} from '../testing/queueHarness';

test('a revoked session leaves the sale pending, not refused', async () => {
  const device = createDevice(createModelServer());
  const queue = await openQueue(device);
  device.connection.setDeviceOnline(false);
  await queue.submitItem('sale', {id: 'a'});
  device.connection.setDeviceOnline(true);
  network.interceptRoute('POST /sales', () => createRefusal(401, 'invalid_token'));

  await queue.replayQueue();
  queue.stopQueue();

  expect(queue.pendingItems.map(item => item.id)).toEqual(['a']);
});
