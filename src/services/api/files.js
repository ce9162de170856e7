import {skipToken, useQuery} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';

import {useHttpClient} from './httpClient';
import {QUERY_ROOTS} from './queryKeys';
import {useApiMutation} from './useApiMutation';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas['UploadResponse']>} */
export function uploadFile(http, {file, purpose, onProgress}) {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', file);
  return http.post('/files', form, {
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
}

/**
 * @param {{fileId: string} & import('./schema').operations['download_file']['parameters']['query']} params
 * @returns {Promise<ArrayBuffer>}
 */
export function downloadFile(http, {fileId, size}) {
  return http.get(`/files/${fileId}`, {size}, {responseType: 'arraybuffer'});
}

/** Query the photo at `path` as a data URI. An <Image> cannot send the access token in a browser. */
export function usePhotoUri(path, size, options) {
  const http = useHttpClient();
  async function fetchDataUri() {
    const content = await downloadFile(http, {fileId: path.split('/').at(-1), size});
    return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(content))}`;
  }
  return useQuery({
    queryKey: [QUERY_ROOTS.files, path, size],
    queryFn: path ? fetchDataUri : skipToken,
    // A file never changes, but a failed download is retried with the next refetch.
    staleTime: query => (query.state.data ? 'static' : 0),
    ...options,
  });
}

export function useUploadFile() {
  return useApiMutation(uploadFile);
}
