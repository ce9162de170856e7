import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

const unconfirmedIdsByParentId = new Map();

/**
 * The state of a sheet that adds a record with a client-generated `id` to the sale or drawer `parentId`.
 * The id outlives the sheet and its screen until it appears in `savedRecords`, so entering a record again
 * after a lost response saves it once.
 */
export function useRecordSheet(parentId, savedRecords = []) {
  const [id, setId] = useState(null);

  function openSheet() {
    const unconfirmedId = unconfirmedIdsByParentId.get(parentId);
    if (unconfirmedId === undefined || savedRecords.some(record => record.id === unconfirmedId)) {
      unconfirmedIdsByParentId.set(parentId, createUuid());
    }
    setId(unconfirmedIdsByParentId.get(parentId));
  }

  function finishRecord() {
    unconfirmedIdsByParentId.delete(parentId);
    setId(null);
  }

  return {
    isOpen: id !== null,
    openSheet,
    sheetProps: {id, onSaved: finishRecord, onClose: () => setId(null)},
  };
}
