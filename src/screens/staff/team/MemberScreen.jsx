import {EmployeeProfile} from './EmployeeProfile';
import {QueryFallback, Screen, ScreenHeader, StatusBadge} from '../../../components';
import {useEmployee} from '../../../services/api/employees';
import {ConnectionBanner} from '../../common/ConnectionBanner';

export function MemberScreen({route}) {
  const query = useEmployee(route.params.employeeId);
  const header = (
    <>
      <ScreenHeader title="Team member">
        {query.data?.active === false && <StatusBadge label="Former" />}
      </ScreenHeader>
      <ConnectionBanner />
    </>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      {query.data && !query.error?.isRefusal ? (
        <EmployeeProfile key={query.data.id} employee={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
