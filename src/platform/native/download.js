import {downloadFile as startDownload, stopDownload, unlink} from '@dr.pogodin/react-native-fs';

import {createTemporaryDirectory} from './sharing';

const CONNECTION_TIMEOUT_MS = 15_000;
const READ_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;

function runDownload({url, headers, signal, onProgress}, path) {
  return new Promise((resolve, reject) => {
    const {jobId, promise} = startDownload({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({bytesWritten}) => onProgress(bytesWritten),
      // After a failure that iOS could resume from, the library calls this and never settles `promise`.
      resumable: () => reject(new Error(`Download job ${jobId} was interrupted`)),
    });
    signal.addEventListener('abort', () => stopDownload(jobId));
    promise.then(resolve, reject);
  });
}

export async function downloadFile({fileName, mimeType, ...request}) {
  // Android writes in place, and another app may still be reading an earlier file of the same name.
  const directory = await createTemporaryDirectory();
  try {
    if (request.signal.aborted) {
      throw new Error(`Download of "${fileName}" was aborted`);
    }
    const {statusCode, headers, bytesWritten} = await runDownload(request, `${directory}/${fileName}`);
    // iOS also resolves if it could not move the finished download to its destination.
    if (statusCode === 200 && !bytesWritten) {
      throw new Error(`Download of "${fileName}" wrote 0 bytes`);
    }
    const contentType = Object.entries(headers ?? {}).find(([name]) => /^content-type$/i.test(name))?.[1];
    return {status: statusCode, contentType, file: {directory, baseName: fileName, mimeType}};
  } catch (error) {
    // A sign-out may already have deleted the directory.
    await unlink(directory).catch(() => {});
    throw error;
  }
}
