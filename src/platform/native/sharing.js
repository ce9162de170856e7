import {Share} from 'react-native';

/** Open the share sheet. Android does not report a dismissal, so there the result is always 'shared'. */
export async function shareText({title, text}) {
  const {action} = await Share.share({title, message: text}, {subject: title, dialogTitle: title});
  return action === Share.dismissedAction ? 'canceled' : 'shared';
}
