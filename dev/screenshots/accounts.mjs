import {openAsBlob, readFileSync} from 'node:fs';

const {password} = JSON.parse(readFileSync('dev/demo-logins.json', 'utf8'));
const NEW_COMPANY = {name: 'New Leaf', currency: 'USD', timezone: 'America/New_York', payPeriod: 'monthly'};

/** Return `callApi(path, body)`, which sends a POST if there is a `body`, and else a GET. */
function createApiClient(apiUrl, accessToken) {
  return async function callApi(path, body) {
    const isJson = !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    if (!response.ok) {
      const error = new Error(`${path} returned status ${response.status}: ${await response.text()}`);
      throw Object.assign(error, {status: response.status});
    }
    return response.json();
  };
}

async function createSession(apiUrl, path, user, fields) {
  const tokens = await createApiClient(apiUrl)(path, {
    email: `${user}@cornertea.example`,
    password,
    ...fields,
  });
  return {tokens, callApi: createApiClient(apiUrl, tokens.accessToken)};
}

/** Resolve to the `tokens` and the `callApi` of a new session of `user`. */
export function signIn(apiUrl, user) {
  return createSession(apiUrl, '/auth/login', user);
}

async function createOwner(apiUrl, user) {
  const owner = await createSession(apiUrl, '/auth/signup', user, {fullName: 'Ida Berg'});
  await owner.callApi('/companies', NEW_COMPANY);
  return owner;
}

async function createStaffMember(apiUrl, user, role) {
  const fullName = 'Leo Moss';
  const owner = await createOwner(apiUrl, `${user}-employer`);
  const applicant = await createSession(apiUrl, '/auth/signup', user, {fullName});
  const position = {role, storeId: (await owner.callApi('/stores')).items[0].id};
  const photoForm = new FormData();
  photoForm.append('purpose', 'id_photo');
  photoForm.append('file', await openAsBlob('fixtures/photo.png'));
  const application = await applicant.callApi('/entry-applications', {
    inviteCode: (await owner.callApi('/invite-codes', position)).code,
    fullName,
    phone: '(555) 010-0199',
    idNumber: '0000-0001',
    bankAccount: '0000-0002',
    startDate: new Date().toISOString().slice(0, 10),
    photoPath: (await applicant.callApi('/files', photoForm)).path,
  });
  await owner.callApi(`/entry-applications/${application.id}/approve`, {...position, annualLeaveDays: 12});
}

/** Return the user who has `role` in a company without data. */
export function getEmptyCompanyUser(role) {
  return `new-${role}`;
}

/** Create the user of `getEmptyCompanyUser(role)` and their company, unless an earlier run has. */
export async function ensureEmptyCompany(apiUrl, role) {
  const user = getEmptyCompanyUser(role);
  try {
    await signIn(apiUrl, user);
  } catch (error) {
    if (error.status !== 401) {
      throw error;
    }
    await (role === 'owner' ? createOwner(apiUrl, user) : createStaffMember(apiUrl, user, role));
  }
}
