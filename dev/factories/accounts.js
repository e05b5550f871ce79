const { runServerCommand } = require('../services/backend');
const { readEmailedCode } = require('../services/mailInbox');
const { createApiClient } = require('./apiClient');
const { createProfile } = require('./profiles');
const { createUniqueSuffix } = require('./uniqueSuffix');

const PASSWORD = 'mountain-daisy-69';

const createUniqueEmail = role => `${role}-${createUniqueSuffix()}@example.com`;

const buildAccount = (backend, { accessToken, user }) => ({
  ...user,
  password: PASSWORD,
  api: createApiClient(backend, accessToken),
});

/** Resolves the user with `password` and a signed-in `api` client. */
const signIn = async (backend, { email }) =>
  buildAccount(
    backend,
    await createApiClient(backend).post('/auth/login', {
      email,
      password: PASSWORD,
    }),
  );

/** Signs up and verifies a patient. The result's `profile` is their own, unless `hasProfile` is false. */
const createPatient = async (
  backend,
  {
    email = createUniqueEmail('patient'),
    language = 'en',
    hasProfile = true,
    firstName = 'Camille',
    lastName = 'Martin',
    birthDate = '1985-09-12',
  } = {},
) => {
  const api = createApiClient(backend);
  const credentials = { email, password: PASSWORD };
  await api.post('/auth/signup', {
    ...credentials,
    language,
    acceptsTerms: true,
    acceptsHealthDataProcessing: true,
  });
  const code = await readEmailedCode(backend, email);
  const patient = buildAccount(
    backend,
    await api.post('/auth/verify', { ...credentials, code }),
  );

  const profileFields = {
    firstName,
    lastName,
    birthDate,
    relationship: 'self',
  };
  return {
    ...patient,
    profile: hasProfile ? await createProfile(patient, profileFields) : null,
  };
};

/** Invites a pharmacist to `pharmacy`, and resolves their email address. */
const invitePharmacist = async (
  backend,
  {
    pharmacy,
    email = createUniqueEmail('pharmacist'),
    firstName = 'Sarah',
    lastName = 'Benali',
  },
) => {
  await runServerCommand(backend, [
    'staff',
    'invite',
    `--email=${email}`,
    `--pharmacy=${pharmacy.externalId}`,
    `--first-name=${firstName}`,
    `--last-name=${lastName}`,
  ]);
  return email;
};

/** Invites a pharmacist and sets their password as the invitation tells them to. */
const createPharmacist = async (backend, options) => {
  const email = await invitePharmacist(backend, options);
  const api = createApiClient(backend);
  await api.post('/auth/forgot', { email });
  const code = await readEmailedCode(backend, email);
  await api.post('/auth/reset', { email, code, password: PASSWORD });
  return signIn(backend, { email });
};

module.exports = {
  createPatient,
  createPharmacist,
  createUniqueEmail,
  invitePharmacist,
  PASSWORD,
  signIn,
};
