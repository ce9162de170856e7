import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import {v4 as createUuid} from 'uuid';

// On Android, react-native-share's FileProvider exposes the cache directory and no other private one.
const SHARED_FILES_DIRECTORY = `${CachesDirectoryPath}/shared-files`;
const PROGRESS_INTERVAL_MS = 200;
const READ_TIMEOUT_MS = 60_000;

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
  return openShareSheet(baseName, mimeType);
}

export async function downloadAndShareFile({url, headers, fileName, mimeType, onProgress}) {
  await mkdir(SHARED_FILES_DIRECTORY);
  const {statusCode} = await downloadFile({
    fromUrl: url,
    toFile: `${SHARED_FILES_DIRECTORY}/${fileName}`,
    headers,
    cacheable: false,
    readTimeout: READ_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    // iOS reports no progress without a `begin` callback.
    begin: () => onProgress(0),
    progress: ({bytesWritten}) => onProgress(bytesWritten),
  }).promise;
  return statusCode === 200
    ? {status: 200, outcome: await openShareSheet(fileName, mimeType)}
    : {status: statusCode};
}

/** Move the file at `fileUri` to where `removeSharedFiles` deletes it, and return its new URI. */
export async function moveToSharedFiles(fileUri) {
  const path = `${SHARED_FILES_DIRECTORY}/${createUuid()}`;
  await mkdir(SHARED_FILES_DIRECTORY);
  await moveFile(fileUri, path);
  return `file://${path}`;
}

async function openShareSheet(baseName, mimeType) {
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
