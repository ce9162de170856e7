import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {
  Button,
  ErrorNotice,
  Notice,
  Screen,
  showToast,
  SplitView,
  StatusBadge,
  StepHeader,
  SubmitButton,
  Text,
} from '../../../../components';
import {useFormSubmit} from '../../../../hooks/useFormSubmit';
import {publishActivity, useActivity, useActivityMutation} from '../../../../services/api/activities';
import {useLayout} from '../../../../theme';
import {OfflineNotice} from '../../../common/ConnectionBanner';
import {usePhotoUpload} from '../../../common/PhotoUpload';
import {ActivityFallback} from '../ActivityFallback';
import {OfferCard} from '../OfferCard';
import {DeleteDraftButton} from './DeleteDraftButton';
import {LeaveGuard} from './LeaveGuard';
import {OfferStep} from './OfferStep';
import {ReviewStep} from './ReviewStep';
import {TermsStep} from './TermsStep';
import {useDraft} from './useDraft';

const STEPS = [
  {Component: OfferStep, fieldNames: ['title', 'coverPath', 'items'], nextLabel: 'Set price and dates'},
  {Component: TermsStep, fieldNames: ['price', 'cap', 'start', 'end'], nextLabel: 'Review and publish'},
  {Component: ReviewStep, fieldNames: []},
];

function SaveBadge({draft}) {
  if (draft.saveError) {
    return <StatusBadge label="Not saved" tone="danger" icon="alert-circle-outline" />;
  }
  return draft.isSaved ? (
    <StatusBadge label="Draft saved" tone="primary" icon="check" />
  ) : (
    <StatusBadge label="Saving…" />
  );
}

function ActivityBuilder({activity}) {
  const {isDesktop} = useLayout();
  const draft = useDraft(activity);
  const {form, request} = draft;
  const publish = useActivityMutation(publishActivity);
  const [stepIndex, setStepIndex] = useState(0);
  const photoUpload = usePhotoUpload({
    purpose: 'cover',
    onUploaded(path) {
      form.setValue('coverPath', path);
      form.clearErrors('coverPath');
    },
  });
  const submission = useFormSubmit(form, async () => {
    // Saving even an unedited form publishes what is on screen, whatever another device has stored.
    await draft.saveDraft();
    // The fields are on other steps, so the refusal is shown beside the button instead.
    await publish
      .mutateAsync({activityId: activity.id})
      .catch(error => Promise.reject(Object.assign(error, {fields: {}})));
    showToast('Activity sent to be published');
  });

  function goToField({field, message}) {
    setStepIndex(STEPS.findIndex(({fieldNames}) => fieldNames.includes(field)));
    form.setError(field, {message});
  }

  const {Component, nextLabel} = STEPS[stepIndex];
  const hasBlockers = activity.publishBlockers.length > 0;
  const isRefusalOutdated = submission.submitError?.code === 'activity_incomplete' && !hasBlockers;
  const mainButton = nextLabel ? (
    <Button
      label={nextLabel}
      disabled={photoUpload.isUploading}
      onPress={() => setStepIndex(stepIndex + 1)}
    />
  ) : (
    <SubmitButton
      label="Publish"
      icon="send"
      submission={{...submission, ...(isRefusalOutdated && {submitError: null})}}
    />
  );
  const header = (
    <StepHeader
      title="New activity"
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onStepChange={setStepIndex}>
      <SaveBadge draft={draft} />
    </StepHeader>
  );
  const preview = (
    <>
      {isDesktop && <Text variant="label">What the customer sees</Text>}
      <OfferCard
        offer={{...request, listPrice: draft.figures.listPrice}}
        isSummary={!isDesktop && Boolean(nextLabel)}
      />
    </>
  );
  const fields = (
    <>
      <Component
        activity={activity}
        draft={draft}
        photoUpload={photoUpload}
        blockers={draft.isSaved || submission.isSubmitting ? activity.publishBlockers : []}
        onGoToField={goToField}
      />
      {isDesktop && mainButton}
      <DeleteDraftButton activityId={activity.id} onDeleted={draft.markDeleted} />
    </>
  );

  return (
    <Screen key={stepIndex} isNarrow={!isDesktop} header={header} footer={!isDesktop && mainButton}>
      <OfflineNotice activity="Saving the draft" />
      <ErrorNotice error={draft.saveError} onRetry={draft.saveInBackground} />
      {activity.lastError && (
        <Notice
          tone="danger"
          message="The online channel refused this activity"
          detail={activity.lastError}
        />
      )}
      {isDesktop ? <SplitView start={fields} end={preview} /> : <SplitView start={preview} end={fields} />}
      <LeaveGuard draft={draft} isUploading={photoUpload.isUploading} />
    </Screen>
  );
}

export function ActivityBuilderScreen({route}) {
  const navigation = useNavigation();
  const {activityId} = route.params;
  // The form starts from fresh values, because it saves every field, and a cached copy could be old.
  const query = useActivity(activityId, {refetchOnMount: 'always'});
  const isPublished = query.isFetchedAfterMount && query.data !== undefined && query.data.status !== 'draft';

  useEffect(() => {
    if (isPublished) {
      navigation.popTo('Activity', {activityId});
    }
  }, [isPublished, navigation, activityId]);

  if (query.isFetchedAfterMount && query.data?.status === 'draft') {
    return <ActivityBuilder key={activityId} activity={query.data} />;
  }
  return <ActivityFallback title="New activity" query={query} />;
}
