import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {usePlatform} from '../../../platform';
import {MAX_IMPORT_MEGABYTES} from '../../../services/api/productImports';

/** Return the last usable `document` that the user picked, and `pickError`, the message about a later one. */
export function useDocumentPicker() {
  const {pickSpreadsheet} = usePlatform();
  const [document, setDocument] = useState(null);
  const [pickError, setPickError] = useState(null);

  async function pickDocument() {
    setPickError(null);
    try {
      const picked = await pickSpreadsheet();
      if (picked?.size > MAX_IMPORT_MEGABYTES * 1_000_000) {
        setPickError(`That file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into several.`);
      } else if (picked) {
        setDocument({id: createUuid(), name: picked.name, file: await picked.copyFile()});
      }
    } catch {
      setPickError('That file can’t be opened. It may be empty, or not downloaded yet.');
    }
  }

  return {document, pickError, pickDocument};
}
