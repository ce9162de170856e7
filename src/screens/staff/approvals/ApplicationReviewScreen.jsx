import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {ApplicantSummary} from './ApplicantSummary';
import {RejectSheet} from './RejectSheet';
import {
  Button,
  Card,
  DiscardGuard,
  EmptyView,
  ErrorNotice,
  QueryFallback,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SheetButton,
  showToast,
  SplitView,
  Stack,
  StatusBadge,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {useApplication, useApproveApplication} from '../../../services/api/applications';
import {useLayout} from '../../../theme';
import {getAccessibleData} from '../../../utils/queries';
import {AuditRow} from '../../common/AuditRow';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {APPLICATION_BADGES} from '../../common/hiringLabels';
import {DetailSkeleton} from '../../common/Skeletons';
import {PayFields, PositionFields, WorkingTimeFields} from '../JobFields';
import {buildPayTerms, buildPayValues, buildWorkingTime} from '../jobTerms';

const TITLE = 'Entry application';

function ApplicationHistory({history}) {
  const {formatInstant} = useFormatters();
  return (
    <Section title="History">
      <RowGroup>
        {history.map(entry => (
          <AuditRow key={entry.id} entry={entry} time={formatInstant(entry.at, 'dateAndTime')} />
        ))}
      </RowGroup>
    </Section>
  );
}

function ApplicationReview({application, onRefresh}) {
  const navigation = useNavigation();
  const {isDesktop} = useLayout();
  const {currencyDigits} = useMembership().company;
  const approveApplication = useApproveApplication();
  const {id, role, storeId, status, fullName, employeeId} = application;
  const isPending = status === 'submitted' && !application.isHidden;
  const form = useForm({
    defaultValues: {
      role,
      storeId,
      workWeekdays: [1, 2, 3, 4, 5],
      annualLeaveDays: '',
      ...buildPayValues(undefined, currencyDigits),
    },
  });
  const {submitForm, submitError, isSubmitting} = useFormSubmit(form, async values => {
    const terms = {...buildWorkingTime(values), ...buildPayTerms(values, currencyDigits)};
    await approveApplication.mutateAsync({
      applicationId: id,
      role: values.role,
      storeId: values.storeId,
      ...terms,
    });
    showToast(`${fullName} is on the team`);
  });

  const header = (
    <ScreenHeader title={TITLE}>
      <StatusBadge {...APPLICATION_BADGES[status]} />
    </ScreenHeader>
  );
  const decisionButtons = isPending && (
    <>
      <ErrorNotice error={submitError} onRetry={submitForm} />
      <Row gap="md" canWrap>
        <SheetButton
          label="Reject"
          variant="destructive"
          flex={1}
          renderSheet={closeSheet => <RejectSheet application={application} onClose={closeSheet} />}
        />
        <Button label="Approve" flex={3} isLoading={isSubmitting} onPress={submitForm} />
      </Row>
    </>
  );
  // A card's padding would leave a phone too narrow for the seven weekdays.
  const JobFrame = isDesktop ? Card : Stack;
  const decision = (
    <>
      {isPending && (
        <JobFrame gap="lg">
          <Text variant="heading" role="heading" aria-level={2}>
            Job details
          </Text>
          <PositionFields form={form} />
          <PayFields form={form} />
          <WorkingTimeFields form={form} />
          {isDesktop && decisionButtons}
        </JobFrame>
      )}
      {status === 'approved' && (
        <Button
          label="Open profile"
          variant="secondary"
          onPress={() => navigation.navigate('Employee', {employeeId})}
        />
      )}
      <ApplicationHistory history={application.history} />
    </>
  );

  return (
    <Screen header={header} footer={!isDesktop && decisionButtons} onRefresh={onRefresh}>
      <OfflineNotice
        activity={isPending ? 'Deciding on an application' : 'Opening their ID or bank account'}
      />
      <SplitView start={<ApplicantSummary application={application} />} end={decision} />
      <DiscardGuard hasEdits={form.formState.isDirty && isPending} isSaved={approveApplication.isSuccess} />
    </Screen>
  );
}

export function ApplicationReviewScreen({route}) {
  const query = useApplication(route.params.applicationId);
  const application = getAccessibleData(query);
  if (application) {
    return <ApplicationReview key={application.id} application={application} onRefresh={query.refetch} />;
  }
  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      {query.error?.status === 404 ? (
        <EmptyView
          icon="file-remove-outline"
          title="No longer here"
          message="This application has been withdrawn, and its details are erased."
        />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
