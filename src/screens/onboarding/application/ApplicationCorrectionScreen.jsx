import {ApplicationForm} from './ApplicationForm';
import {EmptyView, QueryFallback, Screen, ScreenHeader} from '../../../components';
import {useOwnApplications, useResubmitApplication} from '../../../services/api/applications';
import {FormSkeleton} from '../../common/Skeletons';

export function ApplicationCorrectionScreen({navigation, route}) {
  const {companyId} = route.params;
  const query = useOwnApplications();
  const resubmitApplication = useResubmitApplication();
  const application = query.data?.find(other => other.companyId === companyId && !other.isHidden);
  if (!application) {
    return (
      <Screen isNarrow header={<ScreenHeader title="Your application" />}>
        {query.data ? (
          <EmptyView
            icon="file-outline"
            title="Nothing to correct"
            message="This application is no longer open."
          />
        ) : (
          <QueryFallback query={query} skeleton={<FormSkeleton />} />
        )}
      </Screen>
    );
  }

  return (
    <ApplicationForm
      position={application}
      rejected={application}
      onSubmit={values => resubmitApplication.mutateAsync({applicationId: application.id, ...values})}
      onSent={() => navigation.popTo('ApplicationStatus', {companyId})}
    />
  );
}
