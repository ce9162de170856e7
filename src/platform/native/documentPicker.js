import {moveFile} from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';

import {createTemporaryDirectory} from './sharing';

// react-native-fs does not decode a file URI, so this name must need no percent-encoding.
const COPY_NAME = 'products';

/** The picked `uri` can stop working before the import, which uploads the file more than once. */
async function copyPickedFile(uri) {
  const [copy] = await keepLocalCopy({files: [{uri, fileName: COPY_NAME}], destination: 'cachesDirectory'});
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = `${await createTemporaryDirectory()}/${COPY_NAME}`;
  await moveFile(copy.localUri, path);
  return {uri: `file://${path}`, name: COPY_NAME, type: 'application/octet-stream'};
}

export async function pickSpreadsheet() {
  try {
    // There is no type filter, because mail and chat apps give a CSV attachment arbitrary MIME types.
    const [{uri, name, size}] = await pick();
    return {name: name ?? 'Your file', size, copyFile: () => copyPickedFile(uri)};
  } catch (error) {
    // A double tap causes IN_PROGRESS.
    if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) {
      return null;
    }
    throw error;
  }
}
