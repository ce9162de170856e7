import {CachesDirectoryPath, exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Platform, Share} from 'react-native';
import FileShare from 'react-native-share';
import {v4 as createUuid} from 'uuid';

// On Android, react-native-share's FileProvider exposes the cache directory and no other private one.
const SHARED_FILES_DIRECTORY = `${CachesDirectoryPath}/shared-files`;

/** Open the share sheet. Android does not report a dismissal, so there the result is always 'shared'. */
export async function shareText({title, text}) {
  const {action} = await Share.share({title, message: text}, {subject: title, dialogTitle: title});
  return action === Share.dismissedAction ? 'canceled' : 'shared';
}

/** The file stays on disk until `removeSharedFiles`, because the receiving app reads it after this resolves. */
export async function shareFile({fileName, mimeType, content}) {
  const file = {directory: SHARED_FILES_DIRECTORY, baseName: fileName.replaceAll('/', '-'), mimeType};
  await mkdir(file.directory);
  await writeFile(`${file.directory}/${file.baseName}`, fromByteArray(new Uint8Array(content)), 'base64');
  return shareDownloadedFile(file);
}

export async function shareDownloadedFile({directory, baseName, mimeType}) {
  const {success} = await FileShare.open({
    url: `file://${directory}/${encodeURIComponent(baseName)}`,
    type: mimeType,
    failOnCancel: false,
  });
  // On Android, `success` is the receiving app's result code, which most apps leave at "canceled".
  return success || Platform.OS === 'android' ? 'shared' : 'canceled';
}

/** Resolve to the path of a new, empty directory that `removeSharedFiles` deletes. */
export async function createTemporaryDirectory() {
  const directory = `${SHARED_FILES_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  return directory;
}

export async function removeSharedFiles() {
  if (await exists(SHARED_FILES_DIRECTORY)) {
    await unlink(SHARED_FILES_DIRECTORY);
  }
}
