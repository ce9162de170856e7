import {useNavigation} from '@react-navigation/native';

import {Notice} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useMembership, usePermission} from '../../hooks/useWorkspace';
import {useBadgeCounts} from '../../services/api/notifications';
import {formatPlural} from '../../utils/text';

/** The company's scheduled deletion, and the count of open deletion requests. */
export function DeletionNotices() {
  const navigation = useNavigation();
  const {formatInstant} = useFormatters();
  const {deletionDueAt} = useMembership().company;
  const isOwner = usePermission('manage_company');
  const {openDeletionRequestCount} = useBadgeCounts();
  const linkTo = routeName => ({label: 'View', onPress: () => navigation.navigate(routeName)});
  return (
    <>
      {deletionDueAt && (
        <Notice
          tone="danger"
          message={`This company will be deleted on ${formatInstant(deletionDueAt, 'date')}`}
          action={isOwner && linkTo('CompanyDeletion')}
        />
      )}
      {openDeletionRequestCount > 0 && (
        <Notice
          tone="indigo"
          icon="account-off-outline"
          message={formatPlural(openDeletionRequestCount, 'open deletion request')}
          action={linkTo('DeletionRequests')}
        />
      )}
    </>
  );
}
