import {fireEvent, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {sendApplication, skipToPhotoStep} from '../../../testing/applying';
import {network} from '../../../testing/network';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {createShop} from '../../../testing/shop';
import {
  approveApplicant,
  createApplicant,
  hireMember,
  listOwnApplications,
  rejectApplicant,
} from '../../../testing/staff';

let shop;
let applicant;

beforeEach(async () => {
  shop = await createShop();
  applicant = await createApplicant(shop);
});

async function renderStatus(expectedTitle = 'Application sent') {
  await renderApp({account: applicant, path: `application/${shop.company.id}`});
  await screen.findByText(expectedTitle);
}

test('the welcome screen leads to the application, with its numbers masked', async () => {
  await renderApp({account: applicant});

  await pressButton(/Corner Tea/);

  expect(await screen.findByText('•••• 4821')).toBeOnTheScreen();
  expect(screen.getByText('•••• 0937')).toBeOnTheScreen();
});

test('a rejection appears live with its reason', async () => {
  await renderStatus();

  await rejectApplicant(shop, applicant, 'The ID has expired');

  expect(await screen.findByText('The ID has expired')).toBeOnTheScreen();
});

test('a correction keeps the numbers and the photo that were left alone', async () => {
  await rejectApplicant(shop, applicant);
  await renderStatus('Not approved');

  await pressButton('Correct and resend');
  await fillField('Full name', 'Nia A. Bello');
  await skipToPhotoStep();
  await pressButton('Review application');
  await sendApplication();

  const {idNumber, bankAccount, photoPath} = applicant.application;
  expect(await listOwnApplications(applicant)).toMatchObject([
    {status: 'submitted', fullName: 'Nia A. Bello', idNumber, bankAccount, photoPath},
  ]);
});

test('withdrawing erases the application and returns to the welcome screen', async () => {
  await renderStatus();

  await pressButton('Withdraw application');
  await pressButton('Withdraw');

  expect(await screen.findByText('Are you setting up a shop, or joining one?')).toBeOnTheScreen();
  expect(await listOwnApplications(applicant)).toEqual([]);
});

test('an approval opens the tabs without another sign-in', async () => {
  await renderStatus();

  await approveApplicant(shop, applicant);

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeOnTheScreen();
});

test('an approval that was missed offline opens the tabs on reconnection', async () => {
  await renderStatus();
  network.setOnline(false);
  await screen.findByText('Checking for a decision needs a connection.');
  await approveApplicant(shop, applicant);

  network.setOnline(true);

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeOnTheScreen();
});

test('without a live connection, pulling to refresh finds the approval', async () => {
  network.setAllowsSockets(false);
  await renderStatus();
  await approveApplicant(shop, applicant);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeOnTheScreen();
});

test('the address of an approved application leads on to the company', async () => {
  await approveApplicant(shop, applicant);
  await renderStatus('You’re hired');

  await pressButton('Open company');

  expect(await screen.findByRole('tab', {name: 'Sales'})).toBeOnTheScreen();
});

test('an approval by a second company does not close the open one', async () => {
  await hireMember(await createShop({name: 'Harbor Books'}), {account: applicant});
  await renderStatus();

  await approveApplicant(shop, applicant);

  expect(await screen.findByText('Welcome to Corner Tea.')).toBeOnTheScreen();
});
