import {EmployeeProfile} from './EmployeeProfile';
import {QueryFallback, Screen, ScreenHeader} from '../../../components';
import {useOwnEmployee} from '../../../services/api/employees';

export function OwnProfile() {
  const query = useOwnEmployee();
  return query.data ? <EmployeeProfile employee={query.data} /> : <QueryFallback query={query} />;
}

export function OwnProfileScreen() {
  return (
    <Screen header={<ScreenHeader title="Your profile" />} onRefresh={useOwnEmployee().refetch}>
      <OwnProfile />
    </Screen>
  );
}
