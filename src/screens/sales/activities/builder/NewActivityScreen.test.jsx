import {screen} from '@testing-library/react-native';

import {createPublishedActivity, listActivities, runActivityAction} from '../../../../testing/activities';
import {openTermsStep, waitUntilSaved} from '../../../../testing/activityBuilder';
import {network} from '../../../../testing/network';
import {fillField, pressButton, pressControl, renderApp} from '../../../../testing/renderApp';
import {createStockedShop} from '../../../../testing/selling';

let shop;
let bestSeller;

beforeEach(async () => {
  ({shop, product: bestSeller} = await createStockedShop());
  await shop.createProduct({name: 'Teapot', price: '30.00', stockQty: 40});
  await shop.createSale(bestSeller);
});

function renderChoices() {
  return renderApp({account: shop.owner, path: 'new-activity'});
}

test('a blank activity is filled in and published', async () => {
  const platform = await renderChoices();
  await pressButton(/Start blank/);

  await pressButton('Take photo');
  await screen.findByText('Retake');
  await fillField('Title', 'Teapot Week');
  await fillField('Description', 'Glazed by hand.');
  await pressButton('Choose products');
  await pressControl('checkbox', /Teapot/);
  await pressButton(/^Done/);
  await openTermsStep();
  await fillField('Activity price', '25');
  await fillField('Quantity cap', '8');
  await pressButton('Review and publish');
  await pressButton('Publish');

  await screen.findByText('Published');
  expect(platform.photoPicker.pickPhoto).toHaveBeenCalledWith('camera');
  expect(await listActivities(shop)).toMatchObject([
    {title: 'Teapot Week', description: 'Glazed by hand.', items: [{name: 'Teapot'}], price: '25.00', cap: 8},
  ]);
});

test.each([
  [/Flash sale/, 'Flash sale: Oolong Tin', '$11.20'],
  [/Bundle/, 'Favorites bundle', '$37.40'],
  [/Clear slow stock/, 'Last chance: Teapot', '$21.00'],
])('the template %s is prefilled from the shop’s sales and stock', async (template, title, price) => {
  await renderChoices();

  await pressButton(template);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(title);
  expect(screen.getByText(price)).toBeOnTheScreen();
});

test('a copy of an ended activity is ready to publish, and runs for at least a day', async () => {
  const original = await createPublishedActivity(shop, bestSeller);
  await runActivityAction(shop, original, 'end');
  await renderChoices();

  await pressButton(/Winter Tea Box/);

  await waitUntilSaved();
  const [copy] = await listActivities(shop);
  expect(copy).toMatchObject({status: 'draft', items: original.items, price: '24.00', publishBlockers: []});
  expect(Date.parse(copy.end) - Date.parse(copy.start)).toBe(86_400_000);
});

test('offline, the screen says that creating needs a connection', async () => {
  await renderChoices();
  await screen.findByText('Flash sale');

  network.setOnline(false);

  expect(await screen.findByText('Creating an activity needs a connection.')).toBeOnTheScreen();
});
