import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

/**
 * The state of a sheet that creates a record with a client-generated `id`. The id outlives a discarded
 * sheet until it appears in `savedRecords`, so entering a record again after a lost response saves it once.
 */
export function useRecordSheet(savedRecords = []) {
  const [id, setId] = useState(() => createUuid());
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    if (savedRecords.some(record => record.id === id)) {
      setId(createUuid());
    }
    setIsOpen(true);
  }

  function finishRecord() {
    setIsOpen(false);
    setId(createUuid());
  }

  return {isOpen, openSheet, sheetProps: {id, onSaved: finishRecord, onClose: () => setIsOpen(false)}};
}
