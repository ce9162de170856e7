import {useNavigation} from '@react-navigation/native';

import {ListRow, StatusBadge} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatLocalDate} from '../../../utils/dates';
import {APPLICATION_BADGES} from '../../common/hiringLabels';
import {ROLE_LABELS} from '../../common/labels';
import {PersonAvatar} from '../PersonAvatar';

export function ApplicationRow({application}) {
  const navigation = useNavigation();
  const {formatInstant} = useFormatters();
  const isPending = application.status === 'submitted';
  const date = isPending
    ? `starts ${formatLocalDate(application.startDate, 'day')}`
    : formatInstant(application.changedAt, 'date');
  return (
    <ListRow
      leading={<PersonAvatar person={application} />}
      title={application.fullName}
      subtitle={`${ROLE_LABELS[application.role]} · ${date}`}
      trailing={
        isPending ? (
          <StatusBadge label="New hire" tone="indigo" />
        ) : (
          <StatusBadge {...APPLICATION_BADGES[application.status]} />
        )
      }
      onPress={() => navigation.navigate('ApplicationReview', {applicationId: application.id})}
    />
  );
}
