import {useNavigation} from '@react-navigation/native';

import {ActionSheet, Notice, SheetButton} from '../../components';
import {usePermission} from '../../hooks/useWorkspace';
import {requestDeletionForPerson, useDeletionMutation} from '../../services/api/privacy';

/** Lets the owner open a deletion request for a former member or a rejected applicant. */
export function DeletePersonButton({person}) {
  const navigation = useNavigation();
  const requestDeletion = useDeletionMutation(requestDeletionForPerson);

  async function confirmDeletion() {
    const request = await requestDeletion.mutateAsync({userId: person.userId});
    navigation.navigate('DeletionRequest', {requestId: request.id});
  }

  const renderSheet = closeSheet => (
    <ActionSheet
      title={`Delete the data of ${person.fullName}?`}
      message="Their name and details are hidden in this company now, and erased within 30 days. Their sales and pay rates stay, without the name."
      confirmLabel="Delete data"
      onConfirm={confirmDeletion}
      onClose={closeSheet}
    />
  );
  return (
    <SheetButton
      label="Delete their data"
      icon="trash-can-outline"
      variant="destructive"
      renderSheet={renderSheet}
    />
  );
}

export function HiddenPersonNotice() {
  const navigation = useNavigation();
  const action = usePermission('manage_staff') && {
    label: 'View',
    onPress: () => navigation.navigate('DeletionRequests'),
  };
  return (
    <Notice
      tone="indigo"
      icon="account-off-outline"
      message="A deletion request has removed this person’s details."
      action={action}
    />
  );
}
