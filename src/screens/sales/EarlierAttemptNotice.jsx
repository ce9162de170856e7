import {Notice} from '../../components';

/** Says that a request whose answer was lost has been applied. `advice` is what to do about later edits. */
export function EarlierAttemptNotice({advice}) {
  return (
    <Notice
      tone="warning"
      icon="history"
      message="Your first try was saved"
      detail={`It reached the server after all. Any edits you made since were not saved. ${advice}`}
    />
  );
}
