import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {advanceToReviewStep, renderApplicationForm, sendApplication} from '../../testing/applying';
import {createFakePlatform} from '../../testing/fakePlatform';
import {network} from '../../testing/network';
import {fillField, pressButton, renderApp, restartApp, signIn} from '../../testing/renderApp';
import {createEmail, createShop, createUser, PASSWORD} from '../../testing/shop';
import {createApplicant, createInvite, listOwnApplications, revokeInvite} from '../../testing/staff';

const POSITION_TEXT = 'You’re applying as a cashier at Main store.';

let shop;
let invite;

beforeEach(async () => {
  shop = await createShop();
  invite = await createInvite(shop);
});

async function enterInviteCode(code) {
  await renderApp({account: await createUser()});
  await pressButton(/Enter Invite Code/);
  await fillField('Invite code', code);
  await pressButton('Continue');
}

async function signInFromLink() {
  const platform = await renderApp({path: `join/${invite.code}`});
  await pressButton('Sign in');
  await signIn(await createUser());
  await screen.findByText(POSITION_TEXT);
  return platform;
}

describe('an invite link', () => {
  test('survives sign-up', async () => {
    await renderApp({path: `join/${invite.code}`});

    await pressButton('Create an account');
    await fillField('Your name', 'Nia Bello');
    await fillField('Email', createEmail());
    await fillField('Password', PASSWORD);
    await pressButton('Create account');

    expect(await screen.findByText('Join Corner Tea')).toBeOnTheScreen();
    expect(screen.getByText(POSITION_TEXT)).toBeOnTheScreen();
  });

  test('survives a restart before sign-in', async () => {
    const platform = await renderApp({path: `join/${invite.code}`});
    await pressButton('Sign in');

    await restartApp(platform);
    await signIn(await createUser());

    expect(await screen.findByText(POSITION_TEXT)).toBeOnTheScreen();
  });

  test('survives a restart after sign-in', async () => {
    await restartApp(await signInFromLink());

    expect(await screen.findByText(POSITION_TEXT)).toBeOnTheScreen();
  });

  test('is forgotten once the user has left the form', async () => {
    const platform = await signInFromLink();
    await pressButton('Back');
    await screen.findByText('Welcome');

    await restartApp(platform);

    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });

  test('that does not work leads back to the two choices', async () => {
    await renderApp({account: await createUser(), path: 'join/AAAAAAAA'});
    await screen.findByText(/^That code doesn’t match/);

    await pressButton('Back');

    expect(await screen.findByText('Create Company')).toBeOnTheScreen();
    expect(screen.getByText('Enter Invite Code')).toBeOnTheScreen();
  });

  test('in a phone’s browser offers to open the app', async () => {
    const platform = {...createFakePlatform(), openPhoneApp: jest.fn()};
    await renderApp({platform, path: `join/${invite.code}`});

    await pressButton('Open the app');

    expect(platform.openPhoneApp).toHaveBeenCalledWith(`join/${invite.code}`);
  });

  test('lets the owner of another company apply', async () => {
    const {owner} = await createShop({name: 'Harbor Books'});
    await renderApp({account: owner, path: `join/${invite.code}`});

    await advanceToReviewStep();
    await sendApplication();

    expect(await listOwnApplications(owner)).toMatchObject([{companyName: 'Corner Tea'}]);
  });

  test('replaces an invite that was revoked while the form was filled in, and keeps the input', async () => {
    const context = await renderApplicationForm();
    await advanceToReviewStep();
    await revokeInvite(context.shop, context.invite);
    await pressButton('Send application');
    await screen.findByText(/^The owner has withdrawn that code/);
    const {code} = await createInvite(context.shop, {role: 'manager'});

    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    act(() => handleUrl({url: `shoplark://app/join/${code}`}));
    await screen.findByText('You’re applying as a manager at Main store.');
    await sendApplication();

    expect(await listOwnApplications(context.account)).toMatchObject([{inviteCode: code}]);
  });
});

describe('a typed code', () => {
  test('works in lower case and with spaces', async () => {
    await enterInviteCode([...invite.code.toLowerCase()].join(' '));

    expect(await screen.findByText(POSITION_TEXT)).toBeOnTheScreen();
  });

  test('that is unknown says to check it', async () => {
    await enterInviteCode('AAAA-AAAA');

    expect(await screen.findByText(/doesn’t match an invite\. Check it/)).toBeOnTheScreen();
  });

  test('that is used says to ask for a new one', async () => {
    await enterInviteCode((await createApplicant(shop)).application.inviteCode);

    expect(await screen.findByText(/already been used\. Ask the owner/)).toBeOnTheScreen();
  });

  test('that is revoked says to ask for a new one', async () => {
    await revokeInvite(shop, invite);

    await enterInviteCode(invite.code);

    expect(await screen.findByText(/withdrawn that code\. Ask them/)).toBeOnTheScreen();
  });

  test('that is expired says to ask for a new one', async () => {
    // The API cannot age an invite, so this repeats the server's refusal.
    const message = 'That code has expired. Ask the owner for a new one.';
    network.interceptRoute('POST /invite-codes/lookup', () =>
      Response.json({code: 'invite_expired', message, fields: {inviteCode: message}}, {status: 409}),
    );

    await enterInviteCode(invite.code);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
