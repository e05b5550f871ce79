const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const { startMailInbox } = require('./mailInbox');
const { findFreePort, LOOPBACK_ADDRESS, waitForService } = require('./network');
const { runProcess, startProcess } = require('./processes');
const { SERVER_DIRECTORY } = require('./settings');

// Fixed, so that dev sessions and data survive a restart.
const JWT_SECRET = 'development-only-jwt-secret-for-arnica';
const ENCRYPTION_KEY = Buffer.from('development-only-encryption-key!').toString(
  'base64',
);

const executeFile = promisify(execFile);

/**
 * Describes a running server and its mail inbox. It is plain data, so it can be passed to test workers.
 * @typedef {{apiUrl: string, inboxUrl: string, databaseUrl: string, serverPath: string, serverEnvironment: object}} Backend
 */

/** Builds the server and resolves the path of its binary. */
const buildServer = async ({ isRelease = false } = {}) => {
  const options = { cwd: SERVER_DIRECTORY };
  await runProcess(
    'cargo',
    [
      'build',
      '--bin=arnica-server',
      `--profile=${isRelease ? 'release' : 'dev'}`,
    ],
    options,
  );
  const { stdout } = await executeFile(
    'cargo',
    ['metadata', '--no-deps', '--format-version=1'],
    options,
  );
  return path.join(
    JSON.parse(stdout).target_directory,
    isRelease ? 'release' : 'debug',
    'arnica-server',
  );
};

/** Runs an `arnica-server` subcommand with the settings of `backend`, and resolves its output. */
const runServerCommand = (backend, commandArguments) =>
  executeFile(backend.serverPath, commandArguments, {
    env: { ...process.env, ...backend.serverEnvironment },
  });

/** Resolves the server's process once it is ready. `options` are those of `spawn`. */
const startServer = async (backend, options) => {
  const serverProcess = startProcess(backend.serverPath, ['serve'], {
    env: backend.serverEnvironment,
    ...options,
  });
  await waitForService(serverProcess, `${backend.apiUrl}/health/ready`);
  return serverProcess;
};

const buildServerEnvironment = ({
  apiUrl,
  databaseUrl,
  mediaDirectory,
  previewUrl,
  smtpUrl,
}) => ({
  ARNICA_ALLOWED_ORIGINS: previewUrl,
  // The seed and parallel tests all come from one address.
  ARNICA_AUTH_REQUESTS_PER_MINUTE: '100000',
  ARNICA_BIND_ADDRESS: new URL(apiUrl).host,
  ARNICA_ENCRYPTION_KEYS: `1:${ENCRYPTION_KEY}`,
  ARNICA_JWT_SECRET: JWT_SECRET,
  ARNICA_MAIL_FROM: 'Arnica <no-reply@arnica.example>',
  ARNICA_MEDIA_DIRECTORY: mediaDirectory,
  ARNICA_SMTP_URL: smtpUrl,
  // Permits plain HTTP on the address that a physical phone uses.
  ARNICA_TRUSTED_PROXIES: '127.0.0.1',
  DATABASE_URL: databaseUrl,
  RUST_LOG: process.env.RUST_LOG ?? 'warn',
});

/** Migrates the database, then starts a mail inbox and the server. */
const startBackend = async ({
  serverPath,
  databaseUrl,
  mediaDirectory,
  previewUrl,
  apiHost = LOOPBACK_ADDRESS,
  apiPort,
  inboxPort,
}) => {
  const { inboxProcess, inboxUrl, smtpUrl } = await startMailInbox(
    inboxPort,
    await findFreePort(),
  );
  const apiUrl = `http://${apiHost}:${apiPort}`;
  const serverEnvironment = buildServerEnvironment({
    apiUrl,
    databaseUrl,
    mediaDirectory,
    previewUrl,
    smtpUrl,
  });
  const backend = {
    apiUrl,
    inboxUrl,
    databaseUrl,
    serverPath,
    serverEnvironment,
  };

  await fs.mkdir(mediaDirectory, { recursive: true });
  await runServerCommand(backend, ['migrate']);
  const serverProcess = await startServer(backend);

  return {
    backend,
    completion: Promise.race([
      serverProcess.completion,
      inboxProcess.completion,
    ]),
    stop: async () => {
      await serverProcess.stop();
      await inboxProcess.stop();
    },
  };
};

module.exports = {
  buildServer,
  buildServerEnvironment,
  ENCRYPTION_KEY,
  executeFile,
  runServerCommand,
  startBackend,
  startServer,
};
