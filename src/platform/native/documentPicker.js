import {errorCodes, isErrorWithCode, keepLocalCopy, pick, types} from '@react-native-documents/picker';

import {moveToSharedFiles} from './sharing';

export async function pickSpreadsheet() {
  try {
    // Mail and chat apps often label a CSV attachment as plain text or as an old Excel file.
    const [{uri, name}] = await pick({type: [types.csv, types.xlsx, types.xls, types.plainText].flat()});
    // The picked URI can stop working before the import, which uploads the file more than once.
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: 'products'}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const file = {
      uri: await moveToSharedFiles(copy.localUri),
      name: 'products',
      type: 'application/octet-stream',
    };
    return {name: name ?? 'Your file', file};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
