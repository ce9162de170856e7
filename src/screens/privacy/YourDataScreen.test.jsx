import {screen, waitFor} from '@testing-library/react-native';

import {createRefusal, network} from '../../testing/network';
import {listDeletionRequests} from '../../testing/privacy';
import {fillField, pressButton, renderApp} from '../../testing/renderApp';
import {createStockedShop} from '../../testing/selling';
import {createSession, createShop, createUser, PASSWORD} from '../../testing/shop';
import {createApplicant, hireMember} from '../../testing/staff';

async function confirmDeletion(password = PASSWORD) {
  await fillField('Your password', password);
  await pressButton('Delete my data');
}

describe('your data', () => {
  test('a member sees from Settings what their company holds', async () => {
    const {shop, product} = await createStockedShop();
    const cashier = await hireMember(shop);
    await shop.createSale(product, {seller: cashier});
    await renderApp({account: cashier, path: 'settings'});

    await pressButton(/Your data/);

    expect(await screen.findByText('1 sale')).toBeOnTheScreen();
    expect(screen.getByText('Job and pay')).toBeOnTheScreen();
  });

  test('an applicant sees from Welcome what their application holds', async () => {
    await renderApp({account: await createApplicant(await createShop())});

    await pressButton('See or delete your data');

    expect(await screen.findByText('ID number and photo')).toBeOnTheScreen();
    expect(screen.queryByText('Job and pay')).toBeNull();
  });

  test('a failed load can be retried', async () => {
    const restoreRoute = network.interceptRoute('GET /me/data', async () => createRefusal(500));
    // The first live connection would load the data again by itself.
    network.setAllowsSockets(false);
    await renderApp({account: await createUser(), path: 'your-data'});
    await screen.findByText('This couldn’t be loaded');
    restoreRoute();

    await pressButton('Retry');

    expect(await screen.findByText('Your account')).toBeOnTheScreen();
  });

  test('offline, the data stays and the screen says what needs a connection', async () => {
    await renderApp({account: await createUser(), path: 'your-data'});
    await screen.findByText('Your account');

    network.setOnline(false);

    expect(
      await screen.findByText('Downloading or deleting your data needs a connection.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Your account')).toBeOnTheScreen();
  });
});

describe('download', () => {
  test('the ZIP file reaches the share sheet', async () => {
    const {shareFile} = await renderApp({account: await createUser(), path: 'your-data'});

    await pressButton('Download a copy');

    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
    const [{content, ...file}] = shareFile.mock.lastCall;
    expect(file).toEqual({fileName: 'shoplark-your-data.zip', mimeType: 'application/zip'});
    expect(new TextDecoder().decode(content)).toMatch(/^PK.*your-data\.html/s);
  });

  test('a refused download says why and shares nothing', async () => {
    network.interceptRoute('GET /me/data/export', async () => createRefusal(429));
    const {shareFile} = await renderApp({account: await createUser(), path: 'your-data'});

    await pressButton('Download a copy');

    expect(await screen.findByText(/too many downloads/)).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });
});

describe('requesting deletion', () => {
  test('a member confirms with their password and sees the status', async () => {
    await renderApp({account: await hireMember(await createShop()), path: 'your-data'});
    await pressButton('Request deletion');
    await screen.findByText('1 ID photo');

    await confirmDeletion();

    expect(await screen.findByText('Deletion requested')).toBeOnTheScreen();
    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });

  test('a wrong password opens no request', async () => {
    const shop = await createShop();
    await renderApp({account: await createApplicant(shop), path: 'your-data/delete'});

    await confirmDeletion('not the password');

    expect(await screen.findByText('That password is incorrect.')).toBeOnTheScreen();
    expect(await listDeletionRequests(shop)).toEqual([]);
  });

  test('a user without a company is erased and signed out', async () => {
    const account = await createUser();
    await renderApp({account, path: 'your-data/delete'});
    await screen.findByText(/erased right away/);

    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(await screen.findByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
    await expect(createSession(account)).rejects.toThrow('invalid_credentials');
  });
});
