import {screen, waitFor} from '@testing-library/react-native';

import {PermissionDeniedError} from '../../../platform';
import {
  advanceToPhotoStep,
  advanceToReviewStep,
  BANK_ACCOUNT,
  completeContactStep,
  ID_NUMBER,
  PHONE,
  renderApplicationForm,
  sendApplication,
  skipToPhotoStep,
  takePhoto,
} from '../../../testing/applying';
import {directFetch, failConnection, loseResponse, network, stallRequest} from '../../../testing/network';
import {fillField, pressButton} from '../../../testing/renderApp';
import {listOwnApplications} from '../../../testing/staff';

const SENT_APPLICATION = {status: 'submitted', phone: PHONE, idNumber: '•••• 4821', bankAccount: '•••• 0937'};

let account;
let platform;

beforeEach(async () => {
  ({account, platform} = await renderApplicationForm());
});

test('a step with missing values names them and stays open', async () => {
  await pressButton('Continue');

  expect(await screen.findByText('Enter your phone number.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your start date.')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', {name: 'Step 1 of 4'})).toBeOnTheScreen();
});

test('Back returns to the previous step with its input', async () => {
  await completeContactStep();
  await screen.findByText('Step 2 of 4');

  await pressButton('Back');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue(PHONE);
});

test('leaving with input asks first', async () => {
  await fillField('Phone', PHONE);

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('leaving while the application is being sent asks first', async () => {
  network.interceptRoute('POST /entry-applications', stallRequest);
  await advanceToReviewStep();
  await pressButton('Send application');
  await screen.findByRole('button', {name: 'Send application', busy: true});

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('the review shows the input and who sees it', async () => {
  await advanceToReviewStep();

  for (const text of ['Nia Bello', PHONE, ID_NUMBER, BANK_ACCOUNT, 'The owner of Corner Tea']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['Edit your details', 'About you'],
  ['Edit your numbers', 'ID and bank account'],
  ['Edit your ID photo', 'Add a photo of your ID'],
])('"%s" on the review opens the step "%s"', async (buttonName, expectedTitle) => {
  await advanceToReviewStep();

  await pressButton(buttonName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a name in any script is sent as typed', async () => {
  await fillField('Full name', 'ليلى 山田 O’Néill');
  await advanceToReviewStep();

  await sendApplication();

  expect(await listOwnApplications(account)).toMatchObject([{fullName: 'ليلى 山田 O’Néill'}]);
});

test('a value that the server refuses is corrected on its own step', async () => {
  await advanceToReviewStep({phone: 'call me'});
  await pressButton('Send application');
  await screen.findByText(/^Enter a phone number such as/);

  await fillField('Phone', PHONE);
  await skipToPhotoStep();
  await pressButton('Review application');
  await sendApplication();

  expect(await listOwnApplications(account)).toMatchObject([SENT_APPLICATION]);
});

test.each([
  ['request', failConnection],
  ['response', loseResponse],
])('after a lost %s, Retry results in one application with all the input', async (_name, interceptor) => {
  await advanceToReviewStep();
  const restoreRoute = network.interceptRoute('POST /entry-applications', interceptor);
  await pressButton('Send application');
  await screen.findByText("Can't reach server");

  restoreRoute();
  await pressButton('Retry');
  await screen.findByText('Application sent');

  expect(await listOwnApplications(account)).toMatchObject([SENT_APPLICATION]);
});

test('the ID number and the bank account are never written to the device', async () => {
  const setMany = jest.spyOn(platform.keyValueStorage, 'setMany');

  await advanceToReviewStep();
  await sendApplication();

  expect(JSON.stringify(setMany.mock.calls)).not.toMatch(
    new RegExp(`${ID_NUMBER}|${BANK_ACCOUNT}|••••|base64`),
  );
});

test('the picked photo is deleted from the device once the application is sent', async () => {
  await advanceToReviewStep();
  platform.removeTemporaryFiles.mockClear();

  await sendApplication();

  await waitFor(() => expect(platform.removeTemporaryFiles).toHaveBeenCalled());
});

describe('the ID photo', () => {
  beforeEach(() => advanceToPhotoStep());

  test('is still required after the picker is canceled', async () => {
    platform.photoPicker.pickPhoto.mockResolvedValue(null);
    await pressButton('Choose photo');

    await pressButton('Review application');

    expect(await screen.findByText('Add a photo of your ID to continue.')).toBeOnTheScreen();
  });

  test('shows progress and blocks the review while it uploads', async () => {
    network.interceptRoute('POST /files', stallRequest);

    await pressButton('Take photo');

    expect(await screen.findByLabelText('Photo upload')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Review application'})).toBeDisabled();
  });

  test('stays visible when its upload fails', async () => {
    network.interceptRoute('POST /files', failConnection);

    await pressButton('Take photo');
    await screen.findByText("Can't reach server");

    expect(screen.getByLabelText('Enlarge ID photo')).toBeOnTheScreen();
  });

  test('is uploaded again by Retry, without another pick', async () => {
    const restoreRoute = network.interceptRoute('POST /files', failConnection);
    await pressButton('Take photo');
    await screen.findByText("Can't reach server");

    restoreRoute();
    await pressButton('Retry');
    await screen.findByText('Retake');
    await pressButton('Review application');
    await sendApplication();

    expect(await listOwnApplications(account)).toMatchObject([SENT_APPLICATION]);
    expect(platform.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
  });

  test('is replaced by a retake', async () => {
    await takePhoto();
    let retakenPath;
    network.interceptRoute('POST /files', async request => {
      retakenPath = (await (await directFetch(request)).json()).path;
      return Response.json({path: retakenPath});
    });

    await pressButton('Retake');
    await waitFor(() => expect(retakenPath).toBeDefined());
    await screen.findByText('Retake');
    await pressButton('Review application');
    await sendApplication();

    expect(await listOwnApplications(account)).toMatchObject([{photoPath: retakenPath}]);
  });

  describe.each([
    ['camera', 'Take photo', 'Choose photo', 'use the camera', 'choose a photo from the gallery'],
    ['gallery', 'Choose photo', 'Take photo', 'see your photos', 'take a photo with the camera'],
  ])('with the %s denied', (source, deniedLabel, otherLabel, deniedAction, alternative) => {
    beforeEach(async () => {
      platform.photoPicker.pickPhoto.mockRejectedValueOnce(new PermissionDeniedError(source));
      await pressButton(deniedLabel);
    });

    test('explains the denial and links to the system settings', async () => {
      await pressButton('Open Settings');

      expect(screen.getByText(`Shoplark isn’t allowed to ${deniedAction}`)).toBeOnTheScreen();
      expect(screen.getByText(`Allow it in Settings, or ${alternative}.`)).toBeOnTheScreen();
      expect(platform.openSystemSettings).toHaveBeenCalled();
    });

    test('can come from the other source', async () => {
      await pressButton(otherLabel);

      expect(await screen.findByText('Retake')).toBeOnTheScreen();
      expect(screen.queryByText('Open Settings')).not.toBeOnTheScreen();
    });
  });
});
