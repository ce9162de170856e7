import {downloadFile as startDownload, stopDownload, unlink} from '@dr.pogodin/react-native-fs';
import FileShare from 'react-native-share';

import {downloadFile} from './download';
import {shareDownloadedFile} from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(async () => {}),
}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));

const JOB_ID = 7;
const RESULT = {statusCode: 200, bytesWritten: 90, headers: {'Content-Type': 'text/csv'}};

let abortController;
let request;

/** `runJob(options)` stands for the native download. */
function mockJob(runJob) {
  startDownload.mockImplementation(options => ({
    jobId: JOB_ID,
    promise: Promise.resolve(options).then(runJob),
  }));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockJob(() => RESULT);
  abortController = new AbortController();
  request = {
    url: 'https://shop.example/reports?type=sales',
    headers: {Authorization: 'Bearer token'},
    fileName: 'sales.csv',
    mimeType: 'text/csv',
    signal: abortController.signal,
    onProgress: jest.fn(),
  };
});

test('sends the headers, and bypasses the HTTP cache', async () => {
  await downloadFile(request);

  expect(startDownload.mock.lastCall[0]).toMatchObject({
    fromUrl: request.url,
    headers: request.headers,
    cacheable: false,
  });
});

test('the share sheet gets the file that was written', async () => {
  await shareDownloadedFile((await downloadFile(request)).file);

  const [{toFile}] = startDownload.mock.lastCall;
  expect(toFile).toMatch(/^\/cache\/shared-files\/.+\/sales\.csv$/);
  expect(FileShare.open.mock.lastCall[0]).toMatchObject({url: `file://${toFile}`, type: 'text/csv'});
});

test('a second download of the same name does not overwrite the first', async () => {
  await downloadFile(request);
  await downloadFile(request);

  expect(new Set(startDownload.mock.calls.map(([{toFile}]) => toFile)).size).toBe(2);
});

test.each(['Content-Type', 'content-type'])('reports the status and the header %s', async name => {
  mockJob(() => ({statusCode: 401, bytesWritten: 0, headers: {[name]: 'application/json'}}));

  expect(await downloadFile(request)).toMatchObject({status: 401, contentType: 'application/json'});
});

test('reports the progress of a response without a length', async () => {
  mockJob(({progress}) => {
    progress({contentLength: -1, bytesWritten: 40});
    return RESULT;
  });

  await downloadFile(request);

  expect(request.onProgress).toHaveBeenCalledWith(40);
});

test.each([
  ['end of stream', () => Promise.reject(new Error('unexpected end of stream'))],
  ['was interrupted', ({resumable}) => new Promise(() => resumable())],
  ['wrote 0 bytes', () => ({...RESULT, bytesWritten: 0})],
])('rejects with "%s" and deletes the partial file', async (expectedMessage, runJob) => {
  mockJob(runJob);

  await expect(downloadFile(request)).rejects.toThrow(expectedMessage);
  expect(`${unlink.mock.lastCall[0]}/sales.csv`).toBe(startDownload.mock.lastCall[0].toFile);
});

test('an abort stops the native job', async () => {
  mockJob(() => {
    abortController.abort();
    throw new Error('Download has been aborted');
  });

  await expect(downloadFile(request)).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('an earlier abort starts no job', async () => {
  abortController.abort();

  await expect(downloadFile(request)).rejects.toThrow('aborted');
  expect(startDownload).not.toHaveBeenCalled();
});
