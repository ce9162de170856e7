// Safari reads the object URL only after the user has allowed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function shareText({text}) {
  await navigator.clipboard.writeText(text);
  return 'copied';
}

/** A browser does not report a canceled download, so the result is always 'downloaded'. */
export async function shareFile({fileName, mimeType, content}) {
  const url = URL.createObjectURL(new Blob([content], {type: mimeType}));
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  Object.assign(document.createElement('a'), {href: url, download: fileName}).click();
  return 'downloaded';
}

export async function downloadFile({url, headers, fileName, mimeType, signal, onProgress}) {
  const {status, headers: responseHeaders, body} = await fetch(url, {headers, signal});
  const contentType = responseHeaders.get('Content-Type');
  if (status !== 200) {
    return {status, contentType};
  }
  let byteCount = 0;
  const byteCounter = new TransformStream({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      onProgress(byteCount);
      controller.enqueue(chunk);
    },
  });
  const content = await new Response(body.pipeThrough(byteCounter)).blob();
  return {status, contentType, file: {fileName, mimeType, content}};
}
