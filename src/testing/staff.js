import {createPhotoFile} from './photo';
import {createUser} from './shop';

export function createInvite(shop, {role = 'cashier', store = shop.store} = {}) {
  return shop.owner.callApi('POST /invite-codes', {role, storeId: store.id});
}

/** Return a new user whose `application` to `shop` awaits a decision. */
export async function createApplicant(shop, {role, store, fullName = 'Nia Bello', ...fields} = {}) {
  const [invite, applicant] = await Promise.all([createInvite(shop, {role, store}), createUser(fullName)]);
  const form = new FormData();
  form.append('purpose', 'id_photo');
  form.append('file', createPhotoFile());
  const application = await applicant.callApi('POST /entry-applications', {
    inviteCode: invite.code,
    fullName,
    phone: '(555) 010-0142',
    idNumber: `${invite.code}-4821`,
    bankAccount: '000123450937',
    startDate: '2027-01-04',
    photoPath: (await applicant.callApi('POST /files', form)).path,
    ...fields,
  });
  return {...applicant, application};
}

/** Return a new member of `shop`, with their `employeeId`. */
export async function hireMember(
  shop,
  {role = 'cashier', store = shop.store, fullName = 'Ana Ruiz', ...fields} = {},
) {
  const applicant = await createApplicant(shop, {role, store, fullName, ...fields});
  const {employeeId} = await shop.owner.callApi(
    `POST /entry-applications/${applicant.application.id}/approve`,
    {
      role,
      storeId: store.id,
      annualLeaveDays: 12,
    },
  );
  return {...applicant, employeeId};
}
