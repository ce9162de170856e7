import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {BottomSheet, SheetButton, SubmitButton, Text} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {useCreateInvite} from '../../../services/api/invites';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {PositionFields} from '../JobFields';

function NewInviteSheet({onClose}) {
  const navigation = useNavigation();
  const createInvite = useCreateInvite();
  const form = useForm({defaultValues: {role: 'cashier', storeId: useMembership().stores[0].id}});
  const submission = useFormSubmit(form, async values => {
    const invite = await createInvite.mutateAsync(values);
    onClose();
    navigation.navigate('Invite', {inviteId: invite.id});
  });
  return (
    <BottomSheet
      title="Invite someone"
      footer={<SubmitButton label="Create invite" submission={submission} />}
      onClose={onClose}>
      <Text>
        You get a code that one person can apply with. They join once you approve their application.
      </Text>
      <OfflineNotice activity="Creating an invite" />
      <PositionFields form={form} />
    </BottomSheet>
  );
}

/** Creates an invite and opens it. Takes the props of SheetButton. */
export function InviteButton(props) {
  return (
    <SheetButton
      label="Invite someone"
      icon="plus"
      renderSheet={closeSheet => <NewInviteSheet onClose={closeSheet} />}
      {...props}
    />
  );
}
