import {CachesDirectoryPath, exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Share} from 'react-native';
import FileShare from 'react-native-share';

// On Android, react-native-share's FileProvider exposes the cache directory and no other private one.
const SHARED_FILES_DIRECTORY = `${CachesDirectoryPath}/shared-files`;

/** Open the share sheet. Android does not report a dismissal, so there the result is always 'shared'. */
export async function shareText({title, text}) {
  const {action} = await Share.share({title, message: text}, {subject: title, dialogTitle: title});
  return action === Share.dismissedAction ? 'canceled' : 'shared';
}

/** The file stays on disk until `removeSharedFiles`, because the receiving app reads it after this resolves. */
export async function shareFile({fileName, mimeType, content}) {
  const baseName = fileName.replaceAll('/', '-');
  await mkdir(SHARED_FILES_DIRECTORY);
  await writeFile(`${SHARED_FILES_DIRECTORY}/${baseName}`, fromByteArray(new Uint8Array(content)), 'base64');
  const {success} = await FileShare.open({
    url: `file://${SHARED_FILES_DIRECTORY}/${encodeURIComponent(baseName)}`,
    type: mimeType,
    failOnCancel: false,
  });
  return success ? 'shared' : 'canceled';
}

export async function removeSharedFiles() {
  if (await exists(SHARED_FILES_DIRECTORY)) {
    await unlink(SHARED_FILES_DIRECTORY);
  }
}
