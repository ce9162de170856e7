import {moveFile} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';

import {pickSpreadsheet} from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS'},
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([{uri: 'content://downloads/7', name: 'Café #1.csv', size: 120}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/7/products'}]);
});

test('reports the name and size before anything is copied', async () => {
  expect(await pickSpreadsheet()).toMatchObject({name: 'Café #1.csv', size: 120});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('the copy is a FormData part in the directory that a sign-out deletes', async () => {
  const file = await (await pickSpreadsheet()).copyFile();

  expect(moveFile).toHaveBeenCalledWith(
    'file:///cache/7/products',
    expect.stringMatching(/^\/cache\/shared-files\//),
  );
  expect(file).toEqual({
    uri: `file://${moveFile.mock.lastCall[1]}`,
    name: 'products',
    type: 'application/octet-stream',
  });
});

test('a failed copy rejects', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data was copied'}]);

  await expect((await pickSpreadsheet()).copyFile()).rejects.toThrow('No data was copied');
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('resolves to null on %s', async code => {
  pick.mockRejectedValue({code});

  expect(await pickSpreadsheet()).toBeNull();
});

test('rejects on any other failure of the picker', async () => {
  pick.mockRejectedValue(new Error('No activity'));

  await expect(pickSpreadsheet()).rejects.toThrow('No activity');
});
