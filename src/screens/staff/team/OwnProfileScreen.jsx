import {EmployeeProfile} from './EmployeeProfile';
import {QueryFallback, Screen, ScreenHeader} from '../../../components';
import {useOwnEmployee} from '../../../services/api/employees';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {DetailSkeleton} from '../../common/Skeletons';

export function OwnProfileScreen() {
  const query = useOwnEmployee();
  const header = (
    <>
      <ScreenHeader title="Your profile" />
      <ConnectionBanner />
    </>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      {query.data ? (
        <EmployeeProfile employee={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
