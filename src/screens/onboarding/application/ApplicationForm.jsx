import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';

import {ContactStep, NumbersStep, PhotoStep, ReviewStep} from './ApplicationSteps';
import {
  Button,
  DiscardGuard,
  Notice,
  Screen,
  Stack,
  StepHeader,
  SubmitButton,
  Text,
} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {usePlatform} from '../../../platform';
import {useAccount} from '../../../services/api/account';
import {ignoreStorageError} from '../../../services/deviceStorage';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {ROLE_LABELS} from '../../common/labels';
import {usePhotoUpload} from '../../common/PhotoUpload';

const STEPS = [
  {title: 'About you', fieldNames: ['fullName', 'phone', 'startDate'], Component: ContactStep},
  {title: 'ID and bank account', fieldNames: ['idNumber', 'bankAccount'], Component: NumbersStep},
  {title: 'Add a photo of your ID', fieldNames: ['photoPath'], Component: PhotoStep},
  {title: 'Check and send', fieldNames: [], Component: ReviewStep},
];

/** Return the index of the first step that has one of the fields `names`, or -1. */
function findStepIndex(names) {
  return STEPS.findIndex(({fieldNames}) => fieldNames.some(name => names.includes(name)));
}

/** The entry application for `position`. With `rejected`, it corrects that one. `onSent` leaves the screen. */
export function ApplicationForm({position, rejected, onSubmit, onSent}) {
  const navigation = useNavigation();
  const account = useAccount().data;
  const platform = usePlatform();
  const [stepIndex, setStepIndex] = useState(0);
  const [sentApplication, setSentApplication] = useState(null);
  const form = useForm({
    // A step is checked with `trigger`, after which only this mode withdraws an error as the user types.
    mode: 'onChange',
    defaultValues: {
      fullName: rejected?.fullName ?? account.fullName,
      phone: rejected?.phone ?? '',
      startDate: rejected?.startDate ?? '',
      idNumber: '',
      bankAccount: '',
      photoPath: rejected?.photoPath ?? '',
    },
  });
  const photoUpload = usePhotoUpload({
    purpose: 'id_photo',
    onUploaded: path => form.setValue('photoPath', path, {shouldDirty: true, shouldValidate: true}),
  });

  // The picker's copy of the ID photo must not outlive the form.
  useEffect(() => {
    return () => void platform.removeTemporaryFiles().catch(ignoreStorageError);
  }, [platform]);

  const submission = useFormSubmit(form, async values => {
    try {
      const application = await onSubmit({
        ...values,
        idNumber: values.idNumber.trim() || null,
        bankAccount: values.bankAccount.trim() || null,
      });
      setSentApplication(application);
    } catch (error) {
      const invalidIndex = findStepIndex(Object.keys(error.fields ?? {}));
      setStepIndex(invalidIndex === -1 ? stepIndex : invalidIndex);
      throw error;
    }
  });

  const {title, fieldNames, Component} = STEPS[stepIndex];

  async function goToNextStep() {
    if (await form.trigger(fieldNames, {shouldFocus: true})) {
      setStepIndex(stepIndex + 1);
    }
  }

  const header = (
    <StepHeader
      title={`Join ${position.companyName}`}
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      // While the application is being sent, an edit on an earlier step would not be part of it.
      onStepChange={submission.isSubmitting ? () => navigation.goBack() : setStepIndex}
    />
  );
  const footer =
    Component === ReviewStep ? (
      <SubmitButton label="Send application" submission={submission} />
    ) : (
      <Button
        label={Component === PhotoStep ? 'Review application' : 'Continue'}
        disabled={Component === PhotoStep && photoUpload.isUploading}
        onPress={goToNextStep}
      />
    );

  return (
    // The key makes each step start scrolled to the top.
    <Screen key={stepIndex} isNarrow header={header} footer={footer}>
      <Stack gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="textMuted">{`You’re applying as a ${ROLE_LABELS[position.role].toLowerCase()} at ${position.storeName}.`}</Text>
      </Stack>
      <OfflineNotice activity="Sending your application" />
      {rejected?.rejectReason && (
        <Notice tone="warning" message="What the owner said" detail={rejected.rejectReason} />
      )}
      <Component
        form={form}
        position={position}
        rejected={rejected}
        photoUpload={photoUpload}
        onDone={goToNextStep}
        onEditField={name => !submission.isSubmitting && setStepIndex(findStepIndex([name]))}
      />
      <DiscardGuard
        hasEdits={form.formState.isDirty}
        isSaved={sentApplication !== null}
        onLeave={() => onSent(sentApplication)}
      />
    </Screen>
  );
}
