import {useState} from 'react';

import {useWorkspace} from '../../hooks/useWorkspace';

/**
 * The state of a sheet that adds a record with a client-generated `id` to the sale or drawer `parentId`.
 * The id outlives the sheet and the app until the sheet calls `onSaved`, so entering a record again after a
 * lost response saves it once.
 */
export function useRecordSheet(parentId) {
  const {unconfirmedIds} = useWorkspace();
  const [id, setId] = useState(null);

  function finishRecord() {
    unconfirmedIds.releaseId(id);
    setId(null);
  }

  return {
    isOpen: id !== null,
    openSheet: async () => setId(await unconfirmedIds.reserveId(parentId)),
    sheetProps: {id, onSaved: finishRecord, onClose: () => setId(null)},
  };
}
