import {useForm} from 'react-hook-form';

import {FormSheet, Notice, showToast} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {updateOwnProfile, useTeamMutation} from '../../../services/api/employees';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {FullNameField, IdentifierField, PhoneField} from '../../common/PersonalFields';

export function OwnDetailsSheet({employee, onClose}) {
  const updateProfile = useTeamMutation(updateOwnProfile);
  const form = useForm({
    defaultValues: {fullName: employee.fullName, phone: employee.phone ?? '', bankAccount: ''},
  });
  const submission = useFormSubmit(form, async ({fullName, phone, bankAccount}) => {
    const hasPhone = phone.trim() !== '' || employee.phone !== undefined;
    await updateProfile.mutateAsync({
      fullName,
      phone: hasPhone ? phone : undefined,
      bankAccount: bankAccount.trim() || undefined,
    });
    onClose();
    showToast('Details saved');
  });
  return (
    <FormSheet title="Your details" form={form} submission={submission} onClose={onClose}>
      <OfflineNotice activity="Saving your details" />
      <FullNameField form={form} nextName="phone" />
      <PhoneField form={form} nextName="bankAccount" />
      <IdentifierField
        form={form}
        name="bankAccount"
        label="Bank account"
        hint={employee.bankAccount && `Leave it empty to keep ${employee.bankAccount}.`}
        enterKeyHint="done"
      />
      {employee.role !== 'owner' && <Notice message="The owner is told when you change these." />}
    </FormSheet>
  );
}
