import {renderHook} from '@testing-library/react-native';

import {useCreateMutation} from './useCreateMutation';
import {createQueryWrapper} from '../../testing/queryWrapper';

test('an id whose withdrawal went unanswered is not used again when the edit is reverted', async () => {
  const sendRequest = jest.fn().mockRejectedValueOnce(new Error('No answer'));
  const withdrawAttempt = jest.fn().mockRejectedValueOnce(new Error('No answer'));
  const {result} = renderHook(() => useCreateMutation({sendRequest, withdrawAttempt}), {
    wrapper: createQueryWrapper({}),
  });
  await expect(result.current.mutateAsync({amount: '1.00'})).rejects.toThrow('No answer');
  await expect(result.current.mutateAsync({amount: '2.00'})).rejects.toThrow('No answer');

  await result.current.mutateAsync({amount: '1.00'});

  const [firstBody, secondBody] = sendRequest.mock.calls.map(([, body]) => body);
  expect(secondBody.amount).toBe('1.00');
  expect(secondBody.id).not.toBe(firstBody.id);
});
