import {fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {Modal} from 'react-native';

import {ActionSheet} from './ActionSheet';
import {FormTextField} from './Form';
import {FormSheet} from './FormSheet';
import {useFormSubmit} from '../hooks/useFormSubmit';
import {fillField, pressButton} from '../testing/renderApp';

const ERROR_TEXT = 'Something went wrong on this device';

function failSave() {
  return Promise.reject(new Error('Save failed'));
}

function NameSheet({onClose}) {
  const form = useForm({defaultValues: {name: ''}});
  const submission = useFormSubmit(form, failSave);
  return (
    <FormSheet title="New store" form={form} submission={submission} onClose={onClose}>
      <FormTextField form={form} name="name" label="Name" onSubmitEditing={submission.submitForm} />
    </FormSheet>
  );
}

let onClose;

beforeEach(() => {
  onClose = jest.fn();
});

test('a FormSheet without edits closes at once', async () => {
  render(<NameSheet onClose={onClose} />);

  await pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

describe('closing a FormSheet with edits', () => {
  beforeEach(async () => {
    render(<NameSheet onClose={onClose} />);
    await fillField('Name', 'Harbor');
    await pressButton('Close');
  });

  test('asks inside the same Modal', () => {
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal).length).toBe(1);
  });

  test('closes on Discard', async () => {
    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('keeps the input on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor');
    expect(onClose).not.toHaveBeenCalled();
  });

  test('still shows the failure of a submit from the keyboard', async () => {
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
  });
});

test('an ActionSheet shows a failure and stays open', async () => {
  render(<ActionSheet title="Revoke?" confirmLabel="Revoke" onConfirm={failSave} onClose={onClose} />);

  await pressButton('Revoke');

  expect(await screen.findByText(ERROR_TEXT)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
