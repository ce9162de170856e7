import {useNavigation} from '@react-navigation/native';

import {APPLICATION_BADGES, describePosition} from './hiringLabels';
import {IconTile, ListRow, RowGroup, StatusBadge} from '../../components';
import {useOwnApplications} from '../../services/api/applications';

/** After `children`, the user's open applications and the two ways into a company. */
export function CompanyChoices({children}) {
  const navigation = useNavigation();
  const applications = useOwnApplications().data ?? [];
  return (
    <RowGroup>
      {children}
      {applications.map(application => (
        <ListRow
          key={application.id}
          leading={<IconTile icon="file-account-outline" tone="warning" />}
          title={application.companyName}
          subtitle={describePosition(application)}
          trailing={<StatusBadge {...APPLICATION_BADGES[application.status]} />}
          onPress={() => navigation.navigate('ApplicationStatus', {companyId: application.companyId})}
        />
      ))}
      <ListRow
        leading={<IconTile icon="store-plus-outline" />}
        title="Create Company"
        subtitle="Set up a shop that you own."
        onPress={() => navigation.navigate('CreateCompany')}
      />
      <ListRow
        leading={<IconTile icon="ticket-confirmation-outline" tone="teal" />}
        title="Enter Invite Code"
        subtitle="Apply to a shop that invited you."
        onPress={() => navigation.navigate('Join')}
      />
    </RowGroup>
  );
}
