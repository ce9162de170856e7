// Steps of the activity builder, for tests that render the whole app.
import {screen} from '@testing-library/react-native';

import {createDraft} from './activities';
import {pressButton, renderApp} from './renderApp';
import {createStockedShop} from './selling';

/** Open a new shop's draft in the builder. `arrangeShop(shop)` runs before the app starts. */
export async function renderBuilder(draftFields, {arrangeShop, ...appOptions} = {}) {
  const {shop, product} = await createStockedShop();
  const draft = await createDraft(shop, product, draftFields);
  await arrangeShop?.(shop);
  await renderApp({account: shop.owner, path: 'sales/activities', ...appOptions});
  await pressButton(/Continue editing/);
  await waitUntilSaved();
  return {shop, draft};
}

export function waitUntilSaved() {
  return screen.findByText('Draft saved');
}

export function openTermsStep() {
  return pressButton('Set price and dates');
}

/** Go from the first step to the last. */
export async function openReviewStep() {
  await openTermsStep();
  await pressButton('Review and publish');
}

export async function publishFromFirstStep() {
  await openReviewStep();
  await pressButton('Publish');
}
