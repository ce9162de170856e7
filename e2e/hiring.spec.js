import {expect, test} from './support/fixtures';
import {PHOTO_PATH} from '../src/testing/photo';
import {createEmail, createUser, PASSWORD} from '../src/testing/shop';
import {createApplicant, listOwnApplications} from '../src/testing/staff';

/** On the photo step, upload a photo with the button `buttonName`, and send the application. */
async function sendWithPhoto(app, buttonName) {
  await Promise.all([app.page.waitForResponse(/\/files$/), app.chooseFile(buttonName, PHOTO_PATH)]);
  await app.pressButton('Review application');
  await app.pressButton('Send application');
  await app.getText('Application sent').waitFor();
}

test('an invited cashier applies with a photo, is approved and sees Point of Sale', async ({
  openApp,
  shop,
}) => {
  const product = await shop.createProduct();
  const ownerApp = await openApp({account: shop.owner, path: 'staff'});
  await ownerApp.pressButton('Invite someone');
  await ownerApp.pressButton('Create invite');
  const link = await ownerApp.getText(/\/app\/join\//).textContent();
  await ownerApp.pressButton('Back');

  const applicantApp = await openApp({path: link.split('/app/')[1]});
  await applicantApp.pressButton('Create an account');
  await applicantApp.fillField('Your name', 'Nia Bello');
  await applicantApp.fillField('Email', createEmail());
  await applicantApp.fillField('Password', PASSWORD);
  await applicantApp.pressButton('Create account');
  await applicantApp.fillField('Phone', '(555) 010-0142');
  await applicantApp.pressButton('Start date: Choose');
  await applicantApp.pressButton(/day 20 /);
  await applicantApp.pressButton('Continue');
  await applicantApp.fillField('ID number', 'QX 7730-4821');
  await applicantApp.fillField('Bank account', '000123450937');
  await applicantApp.pressButton('Continue');
  await sendWithPhoto(applicantApp, 'Choose photo');

  await ownerApp.pressButton(/Nia Bello.*New hire/);
  await ownerApp.pressButton('Show ID photo');
  const image = ownerApp.getControl('button', 'Enlarge ID photo').locator('img');
  await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(0);
  await ownerApp.fillField('Hourly rate', '17.50');
  await ownerApp.pressButton('Approve');

  await applicantApp.pressControl('tab', 'Sales');
  await expect(applicantApp.getTile(product)).toBeVisible();
});

test('a rejected applicant replaces the photo and resubmits', async ({openApp, shop}) => {
  const applicant = await createApplicant(shop);
  const applicantApp = await openApp({account: applicant, path: `application/${shop.company.id}`});
  const ownerApp = await openApp({account: shop.owner, path: `approvals/${applicant.application.id}`});

  await ownerApp.pressButton('Reject');
  await ownerApp.fillField('Reason', 'The photo is blurred');
  await ownerApp.pressButton('Reject application');
  await applicantApp.getText('The photo is blurred').waitFor();
  await applicantApp.pressButton('Correct and resend');
  await applicantApp.pressButton('Continue');
  await applicantApp.getText('ID and bank account').waitFor();
  await applicantApp.pressButton('Continue');
  await sendWithPhoto(applicantApp, 'Replace');

  await expect(ownerApp.getControl('button', 'Approve')).toBeVisible();
  const [{photoPath}] = await listOwnApplications(applicant);
  expect(photoPath).not.toBe(applicant.application.photoPath);
});

test('Back leaves an invite link that does not work', async ({openApp}) => {
  const app = await openApp({account: await createUser(), path: 'join/AAAAAAAA'});
  await app.getText(/^That code doesn’t match/).waitFor();

  await app.pressButton('Back');

  await expect(app.getText('Create Company')).toBeVisible();
});
