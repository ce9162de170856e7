import {useRef} from 'react';
import {v4 as createUuid} from 'uuid';

import {useApiMutation} from './useApiMutation';

/**
 * Return a mutation that calls `sendRequest(http, {id, ...values})` with a client-generated id.
 *
 * A retry with the same values repeats the id, so it creates nothing twice. The server ignores new values
 * under a known id, so edited ones get a new id, after `withdrawAttempt(http, {id, ...values})` has removed
 * whatever the earlier attempt created. If it cannot, it rejects with a message for the user.
 */
export function useCreateMutation({sendRequest, withdrawAttempt}, changedQueryRoots) {
  const lastAttempt = useRef(null);
  // Once set, it stays set even if the edit is reverted: a withdrawal can succeed without an answer.
  const isSuperseded = useRef(false);

  return useApiMutation(async (http, values) => {
    const attempt = lastAttempt.current;
    isSuperseded.current ||=
      attempt !== null && JSON.stringify(attempt) !== JSON.stringify({id: attempt.id, ...values});
    if (isSuperseded.current) {
      await withdrawAttempt(http, attempt);
      lastAttempt.current = null;
      isSuperseded.current = false;
    }
    lastAttempt.current ??= {id: createUuid(), ...values};
    return sendRequest(http, lastAttempt.current);
  }, changedQueryRoots);
}
