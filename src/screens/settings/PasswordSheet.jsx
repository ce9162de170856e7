import {useForm} from 'react-hook-form';

import {FormSheet, showToast} from '../../components';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useChangePassword} from '../../services/api/account';
import {OfflineNotice} from '../common/ConnectionBanner';
import {CurrentPasswordField, NewPasswordField} from '../common/PasswordFields';

export function PasswordSheet({onClose}) {
  const changePassword = useChangePassword();
  const form = useForm({defaultValues: {password: '', newPassword: ''}});
  const submission = useFormSubmit(form, async values => {
    await changePassword.mutateAsync(values);
    onClose();
    showToast('Password changed');
  });
  return (
    <FormSheet title="Change password" form={form} submission={submission} onClose={onClose}>
      <OfflineNotice activity="Changing your password" />
      <CurrentPasswordField form={form} nextName="newPassword" label="Current password" />
      <NewPasswordField
        form={form}
        hint="At least 8 characters. Your other devices will be signed out."
        onSubmitEditing={submission.submitForm}
      />
    </FormSheet>
  );
}
