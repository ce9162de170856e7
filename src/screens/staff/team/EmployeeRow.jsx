import {useNavigation} from '@react-navigation/native';

import {Avatar, ListRow} from '../../../components';
import {describePosition} from '../../common/hiringLabels';

export function EmployeeRow({employee}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={employee.fullName} />}
      title={employee.fullName}
      subtitle={describePosition(employee)}
      onPress={() => navigation.navigate('Employee', {employeeId: employee.id})}
    />
  );
}
