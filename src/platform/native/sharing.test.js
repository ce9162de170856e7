import {exists, mkdir, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {Platform, Share} from 'react-native';
import FileShare from 'react-native-share';

import {removeSharedFiles, shareFile, shareText} from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

beforeEach(() => {
  [exists, mkdir, unlink, writeFile, FileShare.open].forEach(mock => mock.mockReset());
});

describe('shareText', () => {
  const CONTENT = {title: 'Receipt 7F3A-91KD', text: 'Total $4.50'};

  beforeEach(() => {
    jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});
  });

  test('passes the title and the text to the share sheet', async () => {
    await shareText(CONTENT);

    expect(Share.share).toHaveBeenLastCalledWith(
      {title: CONTENT.title, message: CONTENT.text},
      {subject: CONTENT.title, dialogTitle: CONTENT.title},
    );
  });

  test('resolves to "shared" when the user chooses a target', async () => {
    expect(await shareText(CONTENT)).toBe('shared');
  });

  test('resolves to "canceled" when the user dismisses the share sheet', async () => {
    Share.share.mockResolvedValue({action: Share.dismissedAction});

    expect(await shareText(CONTENT)).toBe('canceled');
  });

  test('rejects when the share sheet fails', async () => {
    Share.share.mockRejectedValue(new Error('No activity'));

    await expect(shareText(CONTENT)).rejects.toThrow('No activity');
  });
});

describe('shareFile', () => {
  const FILE = {
    fileName: 'export.zip',
    mimeType: 'application/zip',
    content: Uint8Array.of(0, 128, 255).buffer,
  };

  beforeEach(() => {
    FileShare.open.mockResolvedValue({success: true});
  });

  test('writes the exact bytes to the cache directory', async () => {
    await shareFile(FILE);

    expect(mkdir).toHaveBeenCalledWith('/cache/shared-files');
    expect(writeFile).toHaveBeenCalledWith('/cache/shared-files/export.zip', 'AID/', 'base64');
  });

  test.each([
    ['export.zip', 'export.zip'],
    ['Café #1 100%.zip', 'Caf%C3%A9%20%231%20100%25.zip'],
    ['../Tea 24/7.zip', '..-Tea%2024-7.zip'],
  ])('opens the share sheet with the URL of the file named "%s"', async (fileName, expectedName) => {
    await shareFile({...FILE, fileName});

    expect(FileShare.open).toHaveBeenCalledWith({
      url: `file:///cache/shared-files/${expectedName}`,
      type: 'application/zip',
      failOnCancel: false,
    });
  });

  test.each([
    ['shared', 'ios', {success: true}],
    ['canceled', 'ios', {success: false, dismissedAction: true}],
    ['shared', 'android', {success: false, dismissedAction: true}],
  ])('resolves to "%s" when the share sheet on %s reports %j', async (expectedResult, os, sheetResult) => {
    jest.replaceProperty(Platform, 'OS', os);
    FileShare.open.mockResolvedValue(sheetResult);

    expect(await shareFile(FILE)).toBe(expectedResult);
  });

  test('rejects without opening the share sheet when the write fails', async () => {
    writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(shareFile(FILE)).rejects.toThrow('ENOSPC');
    expect(FileShare.open).not.toHaveBeenCalled();
  });

  test('rejects when the share sheet fails', async () => {
    FileShare.open.mockRejectedValue(new Error('activityError'));

    await expect(shareFile(FILE)).rejects.toThrow('activityError');
  });
});

describe('removeSharedFiles', () => {
  test('deletes the directory', async () => {
    exists.mockResolvedValue(true);

    await removeSharedFiles();

    expect(unlink).toHaveBeenCalledWith('/cache/shared-files');
  });

  test('deletes nothing when no file has been shared', async () => {
    exists.mockResolvedValue(false);

    await removeSharedFiles();

    expect(unlink).not.toHaveBeenCalled();
  });
});
