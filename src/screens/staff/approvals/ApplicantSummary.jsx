import {useNavigation} from '@react-navigation/native';

import {Notice} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {formatLocalDate} from '../../../utils/dates';
import {describePosition} from '../../common/hiringLabels';
import {MaskedIdPhoto, PersonalDetails} from '../PersonalDetails';
import {DeletePersonButton, HiddenPersonNotice} from '../PersonDeletion';
import {PersonHeader} from '../PersonHeader';

/** What the owner should know before approving a submitted `application`. */
function HiringNotice({application: {employeeId, startDate}}) {
  const today = useToday();
  if (employeeId) {
    return <Notice message="This person has worked here before." />;
  }
  return (
    startDate < today && (
      <Notice
        tone="warning"
        message="Their start date has passed"
        detail="A salary is paid from that date. You can change it on their profile once they’re hired."
      />
    )
  );
}

export function ApplicantSummary({application}) {
  const navigation = useNavigation();
  return (
    <>
      <PersonHeader
        person={application}
        subtitle={`${describePosition(application)}\nStart date ${formatLocalDate(application.startDate)}`}
      />
      {application.employeesWithSameIdNumber.map(({id, fullName}) => (
        <Notice
          key={id}
          tone="warning"
          message={`${fullName} has the same ID number`}
          detail="Check the photo before you approve."
          action={{label: 'View', onPress: () => navigation.navigate('Employee', {employeeId: id})}}
        />
      ))}
      {application.status === 'submitted' && !application.isHidden && (
        <HiringNotice application={application} />
      )}
      {application.rejectReason && (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          message="Why it was rejected"
          detail={application.rejectReason}
        />
      )}
      {application.photoPath && <MaskedIdPhoto path={application.photoPath} />}
      {application.email && <PersonalDetails person={application} />}
      {application.isHidden && <HiddenPersonNotice />}
      {application.status === 'rejected' && application.email && <DeletePersonButton person={application} />}
    </>
  );
}
