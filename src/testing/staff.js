import {createPhotoFile} from './photo';
import {createUser} from './shop';

export function createInvite(shop, {role = 'cashier', store = shop.store} = {}) {
  return shop.owner.callApi('POST /invite-codes', {role, storeId: store.id});
}

export function revokeInvite(shop, invite) {
  return shop.owner.callApi(`POST /invite-codes/${invite.id}/revoke`);
}

/** Return a user, new unless `account` is given, whose `application` to `shop` awaits a decision. */
export async function createApplicant(shop, {account, role, store, fullName = 'Nia Bello', ...fields} = {}) {
  const [invite, applicant] = await Promise.all([
    createInvite(shop, {role, store}),
    account ?? createUser(fullName),
  ]);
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

export function approveApplicant(shop, {application: {id, role, storeId}}) {
  return shop.owner.callApi(`POST /entry-applications/${id}/approve`, {role, storeId, annualLeaveDays: 12});
}

export function rejectApplicant(shop, {application}, reason = 'The photo is blurred') {
  return shop.owner.callApi(`POST /entry-applications/${application.id}/reject`, {reason});
}

/** Return a new member of `shop`, with their `employeeId`. Takes the options of `createApplicant`. */
export async function hireMember(shop, options) {
  const applicant = await createApplicant(shop, {fullName: 'Ana Ruiz', ...options});
  const {employeeId} = await approveApplicant(shop, applicant);
  return {...applicant, employeeId};
}

export function getEmployee(shop, {employeeId}) {
  return shop.owner.callApi(`GET /employees/${employeeId}`);
}

export function updateEmployee(shop, {employeeId}, changes) {
  return shop.owner.callApi(`PATCH /employees/${employeeId}`, changes);
}

export function setHourlyRate(shop, {employeeId}, hourlyRate, effectiveFrom = '2020-01-06') {
  return shop.owner.callApi(`POST /employees/${employeeId}/pay-rates`, {hourlyRate, effectiveFrom});
}

export function deactivateMember(shop, {employeeId}) {
  return shop.owner.callApi(`POST /employees/${employeeId}/deactivate`);
}

export async function listOwnApplications(account) {
  return (await account.callApi('GET /me/entry-applications')).items;
}

export async function listAuditActions(shop) {
  return (await shop.owner.callApi('GET /audit-entries')).items.map(entry => entry.action);
}
