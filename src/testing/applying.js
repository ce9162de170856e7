// Steps of the entry application, for tests that render the whole app.
import {screen} from '@testing-library/react-native';

import {pickDay} from './pickers';
import {fillField, pressButton, renderApp} from './renderApp';
import {createShop, createUser} from './shop';
import {createInvite} from './staff';

export const PHONE = '+1 (555) 010-0142';
export const ID_NUMBER = 'QX 7730-4821';
export const BANK_ACCOUNT = 'DE89 3704 0044 0532 0109 37';

/** Open an invite's link as a user without a company, and wait for the first step. */
export async function renderApplicationForm() {
  const [shop, account] = await Promise.all([createShop(), createUser('Nia Bello')]);
  const invite = await createInvite(shop);
  const platform = await renderApp({account, path: `join/${invite.code}`});
  await screen.findByText('About you');
  return {shop, account, invite, platform};
}

export async function completeContactStep({phone = PHONE} = {}) {
  await fillField('Phone', phone);
  await pickDay('Start date', 20);
  await pressButton('Continue');
}

export async function advanceToPhotoStep(contactValues) {
  await completeContactStep(contactValues);
  await fillField('ID number', ID_NUMBER);
  await fillField('Bank account', BANK_ACCOUNT);
  await pressButton('Continue');
}

export async function takePhoto() {
  await pressButton('Take photo');
  await screen.findByText('Retake');
}

export async function advanceToReviewStep(contactValues) {
  await advanceToPhotoStep(contactValues);
  await takePhoto();
  await pressButton('Review application');
  await screen.findByText('Check and send');
}

/** From the first step, pass the first two without changing them. */
export async function skipToPhotoStep() {
  await pressButton('Continue');
  await screen.findByText('ID and bank account');
  await pressButton('Continue');
}

export async function sendApplication() {
  await pressButton('Send application');
  await screen.findByText('Application sent');
}
