import {useController} from 'react-hook-form';

import {
  Card,
  DateField,
  DetailRow,
  Field,
  FormField,
  Icon,
  IconTile,
  ListRow,
  Notice,
  requireText,
  Row,
  RowGroup,
  Section,
  Text,
  TextButton,
} from '../../../components';
import {usePhotoUri} from '../../../services/api/files';
import {formatLocalDate} from '../../../utils/dates';
import {IdPhotoFrame} from '../../common/IdPhotoFrame';
import {FullNameField, IdentifierField, PhoneField} from '../../common/PersonalFields';
import {PhotoUploadControls} from '../../common/PhotoUpload';

const PHOTO_TIPS = ['All four corners are visible', 'Your name is easy to read'];

function PrivacyNotice() {
  return <Notice icon="lock-outline" message="Only you and the owner can see this. It’s stored encrypted." />;
}

/** The stored photo at `path`, or the picked one while it uploads and until the stored one has loaded. */
function ApplicationPhoto({path, upload}) {
  const storedUri = usePhotoUri(upload.isUploading ? null : path, 'full').data;
  return <IdPhotoFrame uri={storedUri ?? upload.previewUri} />;
}

export function ContactStep({form}) {
  return (
    <>
      <FullNameField form={form} nextName="phone" hint="As it appears on your ID." />
      <PhoneField form={form} enterKeyHint="done" validate={requireText('Enter your phone number.')} />
      <FormField
        form={form}
        name="startDate"
        component={DateField}
        label="Start date"
        hint="The first day you can work."
        validate={requireText('Choose your start date.')}
      />
    </>
  );
}

export function NumbersStep({form, rejected, onDone}) {
  const describeField = (name, message, hint) =>
    rejected
      ? {name, hint: `Leave it empty to keep ${rejected[name]}.`}
      : {name, hint, validate: requireText(message)};
  return (
    <>
      <IdentifierField
        form={form}
        nextName="bankAccount"
        label="ID number"
        {...describeField(
          'idNumber',
          'Enter your ID number.',
          'From your identity card, passport or driver’s license.',
        )}
      />
      <IdentifierField
        form={form}
        label="Bank account"
        enterKeyHint="next"
        onSubmitEditing={onDone}
        {...describeField(
          'bankAccount',
          'Enter your bank account.',
          'The account number or IBAN for your pay.',
        )}
      />
      <PrivacyNotice />
    </>
  );
}

export function PhotoStep({form, photoUpload}) {
  const {field, fieldState} = useController({
    control: form.control,
    name: 'photoPath',
    rules: {validate: requireText('Add a photo of your ID to continue.')},
  });
  return (
    <>
      <Field error={fieldState.error?.message}>
        <ApplicationPhoto path={field.value} upload={photoUpload} />
      </Field>
      <PhotoUploadControls upload={photoUpload} hasPhoto={field.value !== ''} />
      <Card gap="md">
        {PHOTO_TIPS.map(tip => (
          <Row key={tip} gap="md">
            <Icon name="check-circle" color="success" />
            <Text>{tip}</Text>
          </Row>
        ))}
      </Card>
      <PrivacyNotice />
    </>
  );
}

export function ReviewStep({form, position, rejected, photoUpload, onEditField}) {
  const values = form.getValues();
  const renderEditButton = (subject, fieldName) => (
    <TextButton label="Edit" aria-label={`Edit ${subject}`} onPress={() => onEditField(fieldName)} />
  );
  return (
    <>
      <Section title="Your details" action={renderEditButton('your details', 'fullName')}>
        <RowGroup>
          <DetailRow label="Name" value={values.fullName} />
          <DetailRow label="Phone" value={values.phone} />
          <DetailRow label="Start date" value={formatLocalDate(values.startDate)} />
        </RowGroup>
      </Section>
      <Section title="Your numbers" action={renderEditButton('your numbers', 'idNumber')}>
        <RowGroup>
          <DetailRow label="ID number" value={values.idNumber.trim() || rejected.idNumber} />
          <DetailRow label="Bank account" value={values.bankAccount.trim() || rejected.bankAccount} />
        </RowGroup>
      </Section>
      <Section title="Your ID photo" action={renderEditButton('your ID photo', 'photoPath')}>
        <ApplicationPhoto path={values.photoPath} upload={photoUpload} />
      </Section>
      <Section title="Who sees this, and why">
        <RowGroup>
          <ListRow
            leading={<IconTile icon="shield-account-outline" />}
            title={`The owner of ${position.companyName}`}
            subtitle="All of it and your email, to check who you are and to pay you. Each look at your ID or bank account is logged."
          />
          <ListRow
            leading={<IconTile icon="account-group-outline" tone="teal" />}
            title="Your colleagues"
            subtitle="Only your name and your job, once you’re hired."
          />
          <ListRow
            leading={<IconTile icon="undo-variant" tone="rose" />}
            title="You stay in control"
            subtitle="Withdraw before you’re hired, and it’s all erased."
          />
        </RowGroup>
      </Section>
    </>
  );
}
