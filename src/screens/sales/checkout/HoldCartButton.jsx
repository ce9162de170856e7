import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {FormSheet, FormTextField, showToast, TextButton} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useWorkspace} from '../../../hooks/useWorkspace';

function HoldCartSheet({onHeld, onClose}) {
  const {heldCarts} = useWorkspace();
  const form = useForm({defaultValues: {label: ''}});
  const submission = useFormSubmit(form, async ({label}) => {
    const isHeld = await heldCarts.holdCart(label.trim());
    onClose();
    if (isHeld) {
      showToast('Cart held');
      onHeld?.();
    }
  });
  return (
    <FormSheet
      title="Hold this cart"
      form={form}
      submission={submission}
      submitLabel="Hold cart"
      onClose={onClose}>
      <FormTextField
        form={form}
        name="label"
        label="Name or table (optional)"
        hint="It waits on this device while you serve others."
        maxLength={60}
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
    </FormSheet>
  );
}

export const HoldCartButton = observer(function HoldCartButton({onHeld}) {
  const {cart} = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {!cart.isEmpty && <TextButton label="Hold" disabled={cart.isLocked} onPress={() => setIsOpen(true)} />}
      {isOpen && <HoldCartSheet onHeld={onHeld} onClose={() => setIsOpen(false)} />}
    </>
  );
});
