import {screen} from '@testing-library/react-native';

import {advanceToReviewStep, sendApplication} from './testing/applying';
import {fillField, pressButton, pressControl, renderApp, signIn} from './testing/renderApp';
import {createStockedShop} from './testing/selling';
import {createUser} from './testing/shop';

function switchDevice(options) {
  screen.unmount();
  return renderApp(options);
}

test('an invited cashier applies with a photo, is approved, signs in and sees Point of Sale', async () => {
  const [{shop}, applicant] = await Promise.all([createStockedShop(), createUser('Nia Bello')]);
  await renderApp({account: shop.owner, path: 'staff'});
  await pressButton('Invite someone');
  await pressButton('Create invite');
  await screen.findByLabelText('QR code of the invite link');
  const inviteCode = screen.getByText(/^\w{4}-\w{4}$/).props.children;

  await switchDevice({account: applicant});
  await pressButton(/Enter Invite Code/);
  await fillField('Invite code', inviteCode);
  await pressButton('Continue');
  await advanceToReviewStep();
  await sendApplication();

  await switchDevice({account: shop.owner, path: 'staff'});
  await pressButton(/Nia Bello/);
  await fillField('Hourly rate', '17.50');
  await pressButton('Approve');
  await screen.findByText('Nothing to approve');

  await switchDevice();
  await signIn(applicant);
  await pressControl('tab', 'Sales');

  expect(await screen.findByLabelText(/^Add Oolong Tin/)).toBeOnTheScreen();
});
