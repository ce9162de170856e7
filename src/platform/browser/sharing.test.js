import {resolveObjectURL} from 'node:buffer';

import {downloadFile, shareFile} from './sharing';

const BYTES = [0, 128, 255];
const FILE = {fileName: 'export.zip', mimeType: 'application/zip', content: Uint8Array.from(BYTES).buffer};

let link;

beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  link = {click: jest.fn()};
  globalThis.document = {createElement: () => link};
});

afterEach(() => {
  delete globalThis.document;
  jest.useRealTimers();
});

test('starts a download under the file name', async () => {
  expect(await shareFile(FILE)).toBe('downloaded');

  expect(link.download).toBe('export.zip');
  expect(link.click).toHaveBeenCalledTimes(1);
});

test('downloads the exact bytes with their type', async () => {
  await shareFile(FILE);

  const blob = resolveObjectURL(link.href);
  expect(blob.type).toBe('application/zip');
  expect([...new Uint8Array(await blob.arrayBuffer())]).toEqual(BYTES);
});

test('releases the content after the download', async () => {
  await shareFile(FILE);

  jest.runOnlyPendingTimers();

  expect(resolveObjectURL(link.href)).toBeUndefined();
});

describe('downloadFile', () => {
  const REQUEST = {url: 'https://shop.example/reports', fileName: 'sales.csv', mimeType: 'text/csv'};

  test('joins the chunks, and reports the bytes received so far', async () => {
    const body = ReadableStream.from([Uint8Array.of(0, 128), Uint8Array.of(255)]);
    globalThis.fetch = async () => new Response(body, {headers: {'Content-Type': 'text/csv'}});
    const onProgress = jest.fn();

    const {file} = await downloadFile({...REQUEST, onProgress});

    expect([...new Uint8Array(await file.content.arrayBuffer())]).toEqual(BYTES);
    expect(onProgress.mock.calls).toEqual([[2], [3]]);
  });

  test('resolves without a file on a refusal', async () => {
    globalThis.fetch = async () => Response.json({}, {status: 401});

    expect(await downloadFile(REQUEST)).toEqual({status: 401, contentType: 'application/json'});
  });
});
