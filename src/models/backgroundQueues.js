import {reaction} from 'mobx';

import {buildQueueKeyPrefix, SyncQueueModel} from './SyncQueueModel';
import {createClockEvent} from '../services/api/attendance';
import {createSale} from '../services/api/sales';

/**
 * Send what this device has queued for `companyIds`, which are not open: the user has switched away from
 * them, or has just been deactivated. Returns a function that stops the sending.
 */
export function startBackgroundQueues({http, storage}, {companyIds, userId, connection}) {
  const queues = companyIds.map(companyId => {
    const createHandler = createItem => ({
      sendRequest: body => createItem(http.forCompany(companyId), body),
      applyResponse: async () => {},
    });
    const handlers = {sale: createHandler(createSale), clock: createHandler(createClockEvent)};
    return SyncQueueModel.create(
      {},
      {storage, connection, userId, keyPrefix: buildQueueKeyPrefix(companyId), handlers},
    );
  });
  const stopReaction = reaction(
    () => connection.isDeviceOnline,
    () => queues.forEach(queue => queue.replayQueue()),
    {fireImmediately: true},
  );
  return () => {
    stopReaction();
    queues.forEach(queue => queue.stopQueue());
  };
}
