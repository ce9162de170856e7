import {EmployeeProfile} from './EmployeeProfile';
import {QueryFallback, Screen, ScreenHeader, StatusBadge} from '../../../components';
import {useEmployee} from '../../../services/api/employees';
import {getAccessibleData} from '../../../utils/queries';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {DetailSkeleton} from '../../common/Skeletons';

export function MemberScreen({route}) {
  const query = useEmployee(route.params.employeeId);
  const employee = getAccessibleData(query);
  const header = (
    <>
      <ScreenHeader title="Team member">
        {employee?.active === false && <StatusBadge label="Former" />}
      </ScreenHeader>
      <ConnectionBanner />
    </>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      {employee ? (
        <EmployeeProfile key={employee.id} employee={employee} />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
