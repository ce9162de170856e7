import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildInstantFromNow,
  connectChannel,
  listActivities,
  setChannelMode,
} from '../../../../testing/activities';
import {
  openReviewStep,
  openTermsStep,
  publishFromFirstStep,
  renderBuilder,
  waitUntilSaved,
} from '../../../../testing/activityBuilder';
import {pickDay, pickOption} from '../../../../testing/pickers';
import {fillField, pressButton, pressControl} from '../../../../testing/renderApp';

test('the preview follows the title and the products', async () => {
  await renderBuilder();

  await fillField('Title', 'Spring Box');
  await pressButton('One more Oolong Tin');

  expect(screen.getByText('Spring Box')).toBeOnTheScreen();
  expect(screen.getByText('3 × Oolong Tin')).toBeOnTheScreen();
  expect(await screen.findByLabelText('instead of $42.00')).toBeOnTheScreen();
});

describe('the terms step', () => {
  beforeEach(async () => {
    await renderBuilder({}, {arrangeShop: shop => shop.addStore()});
    await openTermsStep();
  });

  test('takes a percentage off the list price, and shows the margin', async () => {
    await pressControl('radio', '30% off');

    expect(screen.getByLabelText('Activity price')).toHaveDisplayValue('19.60');
    expect(await screen.findByText('You keep $7.60 an order after cost (39%).')).toBeOnTheScreen();
  });

  test.each([
    ['Activity price', '11,99', 'The price is below your cost of $12.00.'],
    ['Quantity cap', '6', 'Your stock covers only 5 orders.'],
  ])('warns when %s is %s', async (label, text, warning) => {
    await fillField(label, text);

    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });

  test('checks the stock of the chosen store', async () => {
    await pickOption('Sell from', 'Harbor');

    expect(await screen.findByText('Stock covers 0')).toBeOnTheScreen();
  });
});

describe('the dates', () => {
  // 09:00 in Tokyo, while the device is in New York.
  const END = '2099-06-10T00:00:00Z';

  async function renderDates(draftFields) {
    const arrangeShop = ({owner}) => owner.callApi('PATCH /company', {timezone: 'Asia/Tokyo'});
    const {shop} = await renderBuilder({end: END, ...draftFields}, {arrangeShop});
    await openTermsStep();
    return shop;
  }

  async function pickEndTime(clockMinutes) {
    await pressButton(/^End time: /);
    fireEvent(screen.getByTestId('time-picker'), 'change', clockMinutes);
    await pressButton('Done');
  }

  test('are picked in the company’s time zone', async () => {
    const shop = await renderDates();

    await pickDay('End date', 20);
    await pickEndTime(18 * 60 + 30);

    await waitUntilSaved();
    expect(await listActivities(shop)).toMatchObject([{end: '2099-06-20T09:30:00Z'}]);
  });

  test('take the time that an untouched spinner shows', async () => {
    await renderDates({end: null});

    await pressButton('End time: Choose');
    await pressButton('Done');

    expect(screen.getByLabelText(/^End time: 9:00\sAM/)).toBeOnTheScreen();
  });

  test('must end after they start', async () => {
    await renderDates({start: '2099-06-09T23:00:00Z'});

    await pickEndTime(8 * 60);

    expect(screen.getByText('Choose an end that is after the start.')).toBeOnTheScreen();
  });
});

test.each([
  [{title: ''}, /Add a title/, 'Title'],
  [{items: []}, /Add at least one product/, 'Choose products'],
  [{price: null}, /Set a price/, 'Activity price'],
  [{cap: null}, /Set how many/, 'Quantity cap'],
  [{end: buildInstantFromNow(-0.5)}, /in the future/, /^End date/],
])('the blocker %# of the review step leads to its field', async (draftFields, message, fieldLabel) => {
  await renderBuilder(draftFields);
  await openReviewStep();

  await pressButton(message);

  expect(screen.getByLabelText(fieldLabel)).toBeOnTheScreen();
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a publish that the channel refuses shows the reason', async () => {
  await renderBuilder({}, {arrangeShop: shop => setChannelMode(shop, 'refuse')});

  await publishFromFirstStep();

  expect(await screen.findByText('This offer doesn’t meet our listing rules.')).toBeOnTheScreen();
});

test('the review step leads to the orders that a draft has refused', async () => {
  const {shop, draft} = await renderBuilder();
  await (await connectChannel(shop)).sendOrder(draft, {externalRef: 'WEB-1'});
  await openReviewStep();

  await pressButton('View');
  await pressControl('radio', 'Refused');

  expect(await screen.findByText('WEB-1')).toBeOnTheScreen();
});
