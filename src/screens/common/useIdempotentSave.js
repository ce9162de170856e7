import {useRef} from 'react';

import {useWorkspace} from '../../hooks/useWorkspace';

/**
 * Return `saveOnce(identity, saveRecord)` for a form that creates one record. It calls `saveRecord(id)`, and
 * settles like it. The form's retries repeat the id. So does a later form with an equal `identity`, even after
 * a restart, until one attempt has been answered. See `createUnconfirmedIds`.
 */
export function useIdempotentSave() {
  const {unconfirmedIds} = useWorkspace();
  const lastId = useRef(undefined);

  return async function saveOnce(identity, saveRecord) {
    const id = await unconfirmedIds.reserveId(identity, lastId.current);
    lastId.current = id;
    const result = await saveRecord(id);
    await unconfirmedIds.releaseId(id);
    return result;
  };
}
