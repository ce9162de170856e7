import {screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import {waitForMailText} from '../../../testing/accounts';
import {network} from '../../../testing/network';
import {pickOption} from '../../../testing/pickers';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {createEmail, createShop} from '../../../testing/shop';
import {createApplicant, createInvite, revokeInvite} from '../../../testing/staff';

let shop;

beforeEach(async () => {
  shop = await createShop();
});

async function renderInvite() {
  const invite = await createInvite(shop);
  const platform = await renderApp({account: shop.owner, path: `invites/${invite.id}`});
  await screen.findByText(invite.link);
  return {invite, platform};
}

test('the empty list creates an invite for the chosen role and store', async () => {
  await shop.addStore('Harbor');
  await renderApp({account: shop.owner, path: 'invites'});

  await pressButton('Invite someone');
  await pickOption('Role', 'Manager');
  await pickOption('Store', 'Harbor');
  await pressButton('Create invite');

  expect(await screen.findByText('Share link')).toBeOnTheScreen();
  expect(screen.getByText('Manager · Harbor')).toBeOnTheScreen();
});

test('the list shows the state of each invite', async () => {
  await Promise.all([
    createInvite(shop),
    createApplicant(shop),
    revokeInvite(shop, await createInvite(shop)),
  ]);

  await renderApp({account: shop.owner, path: 'invites'});

  for (const text of [/Works once, until/, /Used by Nia Bello/, 'Revoked']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('the QR code holds the link', async () => {
  const {invite} = await renderInvite();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(invite.link);
});

test('Share link passes the link and the code to the share sheet', async () => {
  const {invite, platform} = await renderInvite();

  await pressButton('Share link');

  const [{text}] = platform.shareText.mock.lastCall;
  expect(text).toContain(invite.link);
  expect(text).toContain(`${invite.code.slice(0, 4)}-${invite.code.slice(4)}`);
});

test('a failure of the share sheet is reported', async () => {
  const {platform} = await renderInvite();
  platform.shareText.mockRejectedValue(new Error('No activity'));

  await pressButton('Share link');

  expect(await screen.findByText('Invite couldn’t be shared.')).toBeOnTheScreen();
});

test('Email sends the link to the address', async () => {
  const {invite} = await renderInvite();
  const email = createEmail();

  await pressButton('Email');
  await fillField('Their email', email);
  await pressButton('Send invite');

  expect(await waitForMailText(email)).toContain(invite.link);
});

test('Email is not offered when the server cannot send mail', async () => {
  network.interceptRoute('GET /auth/options', () => Response.json({canSendMail: false, providers: []}));

  await renderInvite();

  expect(screen.queryByText('Email')).not.toBeOnTheScreen();
});

test('a revoked invite can no longer be shared', async () => {
  await renderInvite();

  await pressButton('Revoke invite');
  await pressButton('Revoke');

  expect(await screen.findByText('No longer works')).toBeOnTheScreen();
  expect(screen.queryByText('Share link')).not.toBeOnTheScreen();
});
