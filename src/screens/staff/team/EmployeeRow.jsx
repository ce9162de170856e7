import {useNavigation} from '@react-navigation/native';

import {ListRow} from '../../../components';
import {describePosition} from '../../common/hiringLabels';
import {PersonAvatar} from '../PersonAvatar';

export function EmployeeRow({employee}) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<PersonAvatar person={employee} />}
      title={employee.fullName}
      subtitle={describePosition(employee)}
      onPress={() => navigation.navigate('Employee', {employeeId: employee.id})}
    />
  );
}
