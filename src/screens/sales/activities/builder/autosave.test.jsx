import {screen, waitFor} from '@testing-library/react-native';

import {listActivities} from '../../../../testing/activities';
import {
  openReviewStep,
  openTermsStep,
  publishFromFirstStep,
  renderBuilder,
  waitUntilSaved,
} from '../../../../testing/activityBuilder';
import {createRefusal, directFetch, loseResponse, network, stallRequest} from '../../../../testing/network';
import {fillField, pressButton} from '../../../../testing/renderApp';

let shop;
let draftPath;

beforeEach(async () => {
  // Without live events, no refetch can repair what a save gets wrong.
  network.setAllowsSockets(false);
  const builder = await renderBuilder();
  shop = builder.shop;
  draftPath = `/activities/${builder.draft.id}`;
});

function interceptSaves(interceptor) {
  return network.interceptRoute(`PATCH ${draftPath}`, interceptor);
}

/** Run `startRequest`, and resolve to a function that delivers the response which the server has given it. */
async function holdResponse(route, startRequest) {
  let releaseResponse;
  const restoreRoute = network.interceptRoute(route, async request => {
    restoreRoute();
    const response = await directFetch(request);
    return new Promise(resolve => (releaseResponse = () => resolve(response)));
  });
  await startRequest();
  await waitFor(() => expect(releaseResponse).toBeDefined());
  return releaseResponse;
}

function editTitle() {
  return fillField('Title', 'Spring Box');
}

function holdTitleSave() {
  return holdResponse(`PATCH ${draftPath}`, editTitle);
}

async function getStoredTitle() {
  return (await listActivities(shop))[0].title;
}

async function deleteFromFirstStep() {
  await openReviewStep();
  await pressButton('Delete draft');
  await pressButton('Delete');
}

test('an edit saves itself', async () => {
  await editTitle();

  await waitUntilSaved();
  expect(await getStoredTitle()).toBe('Spring Box');
});

test('an invalid price does not keep the other fields from being saved', async () => {
  await openTermsStep();
  await fillField('Activity price', '0');
  await fillField('Quantity cap', '3');

  await waitUntilSaved();
  expect(screen.getByText('Enter an amount above 0.')).toBeOnTheScreen();
  expect(await listActivities(shop)).toMatchObject([{price: null, cap: 3}]);
});

test('a failed save is shown and can be retried', async () => {
  const restoreRoute = interceptSaves(() => createRefusal(500));
  await editTitle();
  await screen.findByText('Not saved');
  restoreRoute();

  await pressButton('Retry');

  await waitUntilSaved();
  expect(await getStoredTitle()).toBe('Spring Box');
});

test('an offline edit is saved when the connection returns', async () => {
  network.setOnline(false);
  await editTitle();
  await screen.findByText('Not saved');

  network.setOnline(true);

  await waitUntilSaved();
  expect(await getStoredTitle()).toBe('Spring Box');
});

describe('a reverted edit', () => {
  test('is saved although the response to the edit was lost', async () => {
    const restoreRoute = interceptSaves(loseResponse);
    await editTitle();
    await screen.findByText('Not saved');
    restoreRoute();

    await fillField('Title', 'Winter Tea Box');

    await waitUntilSaved();
    expect(await getStoredTitle()).toBe('Winter Tea Box');
  });

  test('is what gets published while the edit is still in flight', async () => {
    const releaseResponse = await holdTitleSave();
    await fillField('Title', 'Winter Tea Box');

    await publishFromFirstStep();
    releaseResponse();

    await screen.findByText('0 of 5 sold');
    expect(await getStoredTitle()).toBe('Winter Tea Box');
  });
});

describe('leaving', () => {
  test('without an edit saves nothing', async () => {
    await pressButton('Back');

    await screen.findByText('Continue editing');
    expect(network.countRequests(`PATCH ${draftPath}`)).toBe(0);
  });

  test('in the middle of an edit shows that edit in the list', async () => {
    await editTitle();

    await pressButton('Back');

    await screen.findByText('Continue editing');
    expect(await screen.findByText('Spring Box')).toBeOnTheScreen();
  });

  test('right after an offline edit asks first', async () => {
    network.setOnline(false);
    await editTitle();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Spring Box');
  });

  test('a second time during a stalled save offers to discard', async () => {
    interceptSaves(stallRequest);
    await editTitle();

    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Continue editing')).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  test('uses what is on screen, not what another device has stored', async () => {
    await shop.owner.callApi(`PATCH ${draftPath}`, {price: '1.00'});

    await publishFromFirstStep();

    await screen.findByText('0 of 5 sold');
    expect(await listActivities(shop)).toMatchObject([{price: '24.00'}]);
  });

  test('does not happen if the save fails', async () => {
    interceptSaves(() => createRefusal(500));

    await publishFromFirstStep();

    await screen.findByText('Not saved');
    expect(network.countRequests(`POST ${draftPath}/publish`)).toBe(0);
  });

  test('again after a lost response opens the activity', async () => {
    network.interceptRoute(`POST ${draftPath}/publish`, loseResponse);
    await publishFromFirstStep();

    await pressButton('Retry');

    expect(await screen.findByText('0 of 5 sold')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('while a save is in flight returns to an empty list', async () => {
    const releaseResponse = await holdTitleSave();

    await deleteFromFirstStep();

    await screen.findByText('Sell online in a minute');
    releaseResponse();
    expect(await listActivities(shop)).toEqual([]);
  });

  test('again after a lost response returns to an empty list', async () => {
    const restoreRoute = network.interceptRoute(`DELETE ${draftPath}`, loseResponse);
    await deleteFromFirstStep();
    await screen.findByText('Retry');
    restoreRoute();

    await pressButton('Retry');

    expect(await screen.findByText('Sell online in a minute')).toBeOnTheScreen();
  });
});

describe('the figures', () => {
  test('of the earlier products are hidden until a new quantity is saved', async () => {
    interceptSaves(stallRequest);

    await pressButton('One more Oolong Tin');
    await openTermsStep();

    expect(screen.queryAllByText(/\$28\.00|% off|You keep|Stock covers/).length).toBe(0);
  });

  test('are not replaced by a read from before the save', async () => {
    await openTermsStep();
    network.setOnline(false);
    const releaseResponse = await holdResponse(`GET ${draftPath}`, () => {
      network.setOnline(true);
      network.setAllowsSockets(false);
    });
    await fillField('Activity price', '20');
    await waitUntilSaved();

    releaseResponse();
    await pressButton('Review and publish');

    await screen.findByText('Orders can’t reach you yet');
    expect(screen.getByText(/^You keep \$8\.00/)).toBeOnTheScreen();
  });
});
