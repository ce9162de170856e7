import {EventRow} from './EventRow';

const INVITE = {icon: 'ticket-confirmation-outline', tone: 'teal'};
const APPLICATION = {icon: 'file-account-outline', tone: 'indigo'};
const REVEAL = {icon: 'eye-outline', tone: 'warning'};
const PROFILE = {icon: 'account-edit-outline', tone: 'primary'};
const DELETION = {icon: 'eraser', tone: 'danger'};
const COMPANY = {icon: 'storefront-outline', tone: 'neutral'};

/**
 * `text` follows the actor's name, and "{person}" stands for the person concerned.
 * `ownText` replaces it if that person is the actor.
 */
const AUDIT_ACTIONS = {
  invite_created: {...INVITE, text: 'created an invite'},
  invite_revoked: {...INVITE, text: 'revoked an invite'},
  application_submitted: {...APPLICATION, text: 'sent an application'},
  application_withdrawn: {...APPLICATION, text: 'withdrew their application'},
  application_approved: {icon: 'check', tone: 'success', text: 'approved {person}'},
  application_rejected: {icon: 'close', tone: 'danger', text: 'rejected the application of {person}'},
  id_number_revealed: {...REVEAL, text: 'viewed the ID number of {person}'},
  id_photo_revealed: {...REVEAL, text: 'viewed the ID photo of {person}'},
  bank_account_revealed: {...REVEAL, text: 'viewed the bank account of {person}'},
  name_changed: {...PROFILE, text: 'changed their name'},
  phone_changed: {...PROFILE, text: 'changed their phone number'},
  bank_account_changed: {...PROFILE, text: 'changed their bank account'},
  job_changed: {...PROFILE, text: 'changed the job details of {person}'},
  pay_changed: {icon: 'cash', tone: 'success', text: 'changed the pay of {person}'},
  time_corrected: {icon: 'clock-edit-outline', tone: 'indigo', text: 'corrected the hours of {person}'},
  payroll_finalized: {icon: 'lock-outline', tone: 'success', text: 'finalized a payroll run'},
  member_deactivated: {icon: 'account-off-outline', tone: 'danger', text: 'deactivated {person}'},
  member_reactivated: {icon: 'account-check-outline', tone: 'success', text: 'reactivated {person}'},
  ownership_transferred: {icon: 'key-outline', tone: 'rose', text: 'handed the company over to {person}'},
  deletion_requested: {
    ...DELETION,
    text: 'requested the deletion of {person}',
    ownText: 'asked for their data to be deleted',
  },
  deletion_cancelled: {
    ...PROFILE,
    text: 'cancelled the deletion of {person}',
    ownText: 'cancelled their deletion request',
  },
  data_erased: {...DELETION, text: 'erased the data of {person}', defaultActor: 'Shoplark'},
  company_deletion_scheduled: {...DELETION, text: 'scheduled the company’s deletion'},
  company_deletion_cancelled: {...COMPANY, text: 'cancelled the company’s deletion'},
  company_changed: {...COMPANY, text: 'changed the company’s settings'},
  tax_changed: {...COMPANY, text: 'changed the tax rates'},
  store_changed: {...COMPANY, text: 'added or changed a store'},
  api_key_created: {icon: 'key-outline', tone: 'teal', text: 'created an API key'},
  warehouse_changed: {...COMPANY, text: 'added or changed a warehouse'},
};

/** One audit entry as a sentence. A name is missing once that person's application has been erased. */
export function AuditRow({entry, time}) {
  const {
    icon,
    tone,
    text,
    ownText = text,
    defaultActor = 'An applicant',
  } = AUDIT_ACTIONS[entry.action] ?? {...COMPANY, text: 'made a change'};
  const template = entry.actorName === entry.personName ? ownText : text;
  const sentence = `${entry.actorName ?? defaultActor} ${template.replace('{person}', () => entry.personName ?? 'an applicant')}`;
  return <EventRow icon={icon} tone={tone} sentence={sentence} time={time} />;
}
