import 'react-native-gesture-handler/jestSetup';

import {screen, waitFor} from '@testing-library/react-native';

// Compiling this on demand could outlast a query's timeout.
import '../../../components/ZoomableImage';
import {failConnection, network, stallRequest} from '../../../testing/network';
import {pickOption} from '../../../testing/pickers';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../testing/renderApp';
import {createShop} from '../../../testing/shop';
import {
  approveApplicant,
  createApplicant,
  hireMember,
  listAuditActions,
  listOwnApplications,
} from '../../../testing/staff';

const ID_NUMBER = 'QX-7730-4821';
const BANK_ACCOUNT = 'GB-5520-0937';

let shop;
let applicant;

beforeEach(async () => {
  shop = await createShop();
  applicant = await createApplicant(shop, {idNumber: ID_NUMBER, bankAccount: BANK_ACCOUNT});
});

async function renderReview() {
  const platform = await renderApp({account: shop.owner, path: `approvals/${applicant.application.id}`});
  await screen.findByText('Job details');
  return platform;
}

/** Press Approve, and resolve to the new employee. */
async function submitApproval() {
  await pressButton('Approve');
  await screen.findByText('Nothing to approve');
  return applicant.callApi('GET /me/employee');
}

test('leaving while the approval is being saved asks first', async () => {
  network.interceptRoute(`POST /entry-applications/${applicant.application.id}/approve`, stallRequest);
  await renderReview();
  await fillField('Hourly rate', '17.50');
  await pressButton('Approve');
  await screen.findByRole('button', {name: 'Approve', busy: true});

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe('personal data', () => {
  test('is masked, and nothing is revealed by opening the application', async () => {
    await renderReview();

    expect(screen.getByText('•••• 4821')).toBeOnTheScreen();
    expect(screen.getByText('•••• 0937')).toBeOnTheScreen();
    expect(await listAuditActions(shop)).toEqual(['application_submitted', 'invite_created']);
  });

  test.each([
    ['ID number', ID_NUMBER, 'id_number_revealed'],
    ['Bank account', BANK_ACCOUNT, 'bank_account_revealed'],
  ])('Show reveals the %s and logs that once', async (label, expectedValue, expectedAction) => {
    await renderReview();

    await pressButton(`Show ${label}`);

    expect(await screen.findByText(expectedValue)).toBeOnTheScreen();
    expect(await listAuditActions(shop)).toEqual([expectedAction, 'application_submitted', 'invite_created']);
  });

  test('is masked again by Hide', async () => {
    await renderReview();
    await pressButton('Show ID number');

    await pressButton('Hide ID number');

    expect(await screen.findByText('•••• 4821')).toBeOnTheScreen();
  });

  test('is never written to the device', async () => {
    const {keyValueStorage} = await renderReview();
    const setMany = jest.spyOn(keyValueStorage, 'setMany');

    for (const label of ['ID number', 'Bank account', 'ID photo']) {
      await pressButton(`Show ${label}`);
    }
    await screen.findByLabelText('Enlarge ID photo');
    await fillField('Hourly rate', '17.50');
    await submitApproval();
    await pressControl('tab', 'Dashboard');
    await screen.findByLabelText('To approve: 0');

    await waitFor(() => expect(JSON.stringify(setMany.mock.calls)).toContain('pendingApprovalCount'));
    expect(JSON.stringify(setMany.mock.calls)).not.toMatch(/QX-7730|GB-5520|••••|base64/);
  });

  test('leaves the screen when the applicant withdraws', async () => {
    await renderReview();

    await applicant.callApi(`DELETE /entry-applications/${applicant.application.id}`);

    expect(await screen.findByText('No longer here')).toBeOnTheScreen();
    expect(screen.queryByText('Nia Bello')).not.toBeOnTheScreen();
  });
});

test('the ID photo opens full screen and zooms', async () => {
  await renderReview();
  await pressButton('Show ID photo');
  await pressButton('Enlarge ID photo');

  await pressButton('Zoom in');

  const transform = [{translateX: 0}, {translateY: 0}, {scale: 1.6}];
  await waitFor(() => expect(screen.getAllByLabelText('ID photo').at(-1)).toHaveAnimatedStyle({transform}));
});

test('an employee with the same ID number in another spelling is named and linked', async () => {
  const member = await hireMember(shop, {idNumber: 'qx 77304821'});
  await renderReview();
  expect(screen.getByText('Ana Ruiz has the same ID number')).toBeOnTheScreen();

  await pressButton('View');

  expect(await screen.findByText(member.email)).toBeOnTheScreen();
});

test('a start date in the past is pointed out', async () => {
  applicant = await createApplicant(shop, {startDate: '2020-01-06'});

  await renderReview();

  expect(screen.getByText('Their start date has passed')).toBeOnTheScreen();
});

describe('approving', () => {
  test('hires the applicant with the job details entered', async () => {
    await shop.addStore('Harbor');
    await renderReview();

    await pickOption('Role', 'Manager');
    await pickOption('Store', 'Harbor');
    await fillField('Hourly rate', '17,50');
    await fillField('Overtime multiplier', '2');
    await pressControl('checkbox', 'Saturday');
    await fillField('Annual leave, in days', '12');

    expect(await submitApproval()).toMatchObject({
      role: 'manager',
      storeName: 'Harbor',
      workWeekdays: [1, 2, 3, 4, 5, 6],
      annualLeaveDays: 12,
      payRates: [{hourlyRate: '17.50', monthlySalary: null, overtimeMultiplier: '2.00'}],
    });
  });

  test('by the hour needs a rate', async () => {
    await renderReview();

    await pressButton('Approve');

    expect(await screen.findByText('Enter the rate, or 0 for no pay.')).toBeOnTheScreen();
  });

  test('at a rate of 0 sets no pay', async () => {
    await renderReview();

    await fillField('Hourly rate', '0');

    expect((await submitApproval()).payRates).toMatchObject([{hourlyRate: null, monthlySalary: null}]);
  });

  test('with a monthly salary needs its amount', async () => {
    await renderReview();

    await pressControl('radio', 'Monthly salary');
    await pressButton('Approve');

    expect(await screen.findByText(/^Enter an amount/)).toBeOnTheScreen();
  });

  test('with a monthly salary ignores the hidden leave hours', async () => {
    await renderReview();

    await fillField('Hours paid for a day of leave', '99');
    await pressControl('radio', 'Monthly salary');
    await fillField('Salary a month', '3000');

    expect((await submitApproval()).payRates).toMatchObject([{monthlySalary: '3000.00', hourlyRate: null}]);
  });

  test.each([
    ['Overtime multiplier', '0.5'],
    ['Hours paid for a day of leave', '25'],
    ['Annual leave, in days', '400'],
  ])('marks the field "%s" when the server refuses %s', async (label, text) => {
    await renderReview();

    await fillField('Hourly rate', '17.50');
    await fillField(label, text);
    await pressButton('Approve');

    await waitFor(() => expect(screen.getByLabelText(label)).toHaveProp('aria-invalid', true));
  });

  test('keeps the input when the request fails', async () => {
    await renderReview();
    network.interceptRoute(`POST /entry-applications/${applicant.application.id}/approve`, failConnection);

    await fillField('Hourly rate', '17.50');
    await pressButton('Approve');

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('17.50');
  });

  test('on another device replaces the buttons with the history', async () => {
    await renderReview();

    await approveApplicant(shop, applicant);

    expect(await screen.findByText('Sam Patel approved Nia Bello')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Approve')).not.toBeOnTheScreen();
  });
});

describe('rejecting', () => {
  beforeEach(async () => {
    await renderReview();
    await pressButton('Reject');
  });

  test('needs a reason', async () => {
    await pressButton('Reject application');

    expect(await screen.findByText('Enter a reason.')).toBeOnTheScreen();
  });

  test('gives the applicant the reason', async () => {
    await fillField('Reason', 'The ID has expired');
    await pressButton('Reject application');
    await waitUntilTextIsGone('Reject this application?');

    expect(await listOwnApplications(applicant)).toMatchObject([
      {status: 'rejected', rejectReason: 'The ID has expired'},
    ]);
  });
});
