/** Fuzzes a temporary, seeded server on loopback, as a patient and as staff. Arguments go to `schemathesis run`. */
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { createApiClient } = require('../dev/factories/apiClient');
const { seedNetwork } = require('../dev/seed');
const { PATIENT_LOGINS, PHARMACIST_LOGINS } = require('../dev/seed/logins');
const { buildServer, startBackend } = require('../dev/services/backend');
const {
  buildRandomDatabaseUrl,
  dropDatabase,
} = require('../dev/services/database');
const { findFreePort } = require('../dev/services/network');
const { runProcess, runScript } = require('../dev/services/processes');
const { DATABASE_URL } = require('../dev/services/settings');

const COMMON_ARGUMENTS = [
  '--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance',
  '--phases=coverage,fuzzing',
  '--max-examples=15',
  '--max-redirects=0',
  '--generation-database=none',
  '--no-shrink',
  '--suppress-health-check=all',
  '--warnings=off',
  // It would end the session of the run.
  '--exclude-operation-id=signOut',
];
const RUNS = [
  { login: PATIENT_LOGINS.camille, filter: '--exclude-path-regex=^/staff' },
  {
    login: PHARMACIST_LOGINS.sarah,
    filter: '--include-path-regex=^/(staff|threads|account|notifications)',
  },
];

const requestAccessToken = async (backend, { email, password }) =>
  (await createApiClient(backend).post('/auth/login', { email, password }))
    .accessToken;

/** Resolves one seeded id for each parameter name, all of one patient at one pharmacy. */
const collectSeededIds = async backend => {
  const [patientApi, staffApi] = await Promise.all(
    RUNS.map(async ({ login }) =>
      createApiClient(backend, await requestAccessToken(backend, login)),
    ),
  );
  const { pharmacyId } = await staffApi.get('/account');
  const listPaths = {
    accountId: '/loyalty',
    adviceId: `/pharmacies/${pharmacyId}/advice`,
    appointmentId: '/appointments',
    notificationId: '/notifications',
    prescriptionId: '/prescriptions',
    productId: `/pharmacies/${pharmacyId}/products`,
    profileId: '/profiles',
    reservationId: '/reservations',
    rewardId: `/pharmacies/${pharmacyId}/rewards`,
    serviceId: `/pharmacies/${pharmacyId}/services`,
    threadId: '/threads',
    treatmentId: '/treatments',
  };

  const seededIds = { pharmacyId };
  for (const [name, listPath] of Object.entries(listPaths)) {
    const { items } = await patientApi.get(listPath);
    seededIds[name] = items.find(item =>
      [pharmacyId, undefined].includes(item.pharmacyId),
    ).id;
  }
  return seededIds;
};

const fuzzBackend = async (backend, workDirectory) => {
  await seedNetwork(backend);
  const env = {
    ARNICA_FUZZ_IDS: JSON.stringify(await collectSeededIds(backend)),
    PYTHONDONTWRITEBYTECODE: '1',
    SCHEMATHESIS_HOOKS: path.join(__dirname, 'fuzz_hooks.py'),
  };

  for (const { login, filter } of RUNS) {
    const accessToken = await requestAccessToken(backend, login);
    await runProcess(
      'schemathesis',
      [
        'run',
        `${backend.apiUrl}/openapi.json`,
        `--header=Authorization: Bearer ${accessToken}`,
        filter,
        ...COMMON_ARGUMENTS,
        ...process.argv.slice(2),
      ],
      { cwd: workDirectory, env },
    ).catch(error => {
      console.error(error.message);
      process.exitCode = 1;
    });
  }
};

runScript(async () => {
  const serverPath = await buildServer();
  const databaseUrl = buildRandomDatabaseUrl(DATABASE_URL);
  const workDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'arnica-fuzz-'),
  );
  try {
    const services = await startBackend({
      serverPath,
      databaseUrl,
      mediaDirectory: path.join(workDirectory, 'media'),
      apiPort: await findFreePort(),
      inboxPort: await findFreePort(),
    });
    await fuzzBackend(services.backend, workDirectory).finally(services.stop);
  } finally {
    await dropDatabase(databaseUrl);
    await fs.rm(workDirectory, { recursive: true });
  }
});
