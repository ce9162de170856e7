import {EmployeeProfile} from './EmployeeProfile';
import {QueryFallback, Screen, ScreenHeader} from '../../../components';
import {useOwnEmployee} from '../../../services/api/employees';
import {ConnectionBanner} from '../../common/ConnectionBanner';

export function OwnProfile() {
  const query = useOwnEmployee();
  return query.data ? <EmployeeProfile employee={query.data} /> : <QueryFallback query={query} />;
}

export function OwnProfileScreen() {
  const header = (
    <>
      <ScreenHeader title="Your profile" />
      <ConnectionBanner />
    </>
  );
  return (
    <Screen header={header} onRefresh={useOwnEmployee().refetch}>
      <OwnProfile />
    </Screen>
  );
}
