import {Share} from 'react-native';

import {shareText} from './sharing';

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
