const { randomBytes } = require('node:crypto');
const mysql = require('mysql2/promise');

const EXAMPLE_SETTING =
  'DATABASE_URL=mysql://USER:PASSWORD@HOST:3306/arnica_dev';

const getDatabaseName = databaseUrl => new URL(databaseUrl).pathname.slice(1);

const replaceDatabaseName = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

const buildRandomDatabaseUrl = databaseUrl =>
  replaceDatabaseName(
    databaseUrl,
    `arnica_e2e_${randomBytes(6).toString('hex')}`,
  );

/** Date parameters and results are in UTC, as the server stores them. */
const connectToDatabase = databaseUrl =>
  mysql.createConnection({
    uri: databaseUrl,
    timezone: 'Z',
    // Without TLS, MySQL 8's password login needs the server's public key.
    allowPublicKeyRetrieval: true,
  });

/** Returns a UUID as the parameter for a `BINARY(16)` column. */
const encodeUuid = uuid => Buffer.from(uuid.replaceAll('-', ''), 'hex');

const decodeUuid = bytes =>
  bytes.toString('hex').replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** Runs one statement with no database selected, so the one in `databaseUrl` need not exist. */
const queryServer = async (databaseUrl, statement, parameters) => {
  const connection = await connectToDatabase(
    replaceDatabaseName(databaseUrl, ''),
  );
  try {
    const [rows] = await connection.query(statement, parameters);
    return rows;
  } finally {
    await connection.end();
  }
};

const dropDatabase = databaseUrl =>
  queryServer(databaseUrl, 'DROP DATABASE IF EXISTS ??', [
    getDatabaseName(databaseUrl),
  ]);

// MySQL refuses a user with one of several `ER_` codes. Any other code comes from the client.
const describeConnectionError = ({ host, username }, error) =>
  error.code?.startsWith('ER_')
    ? `MySQL at ${host} denied access to the user "${username}" (${error.code}).
Run this as its administrator (sudo mysql):

  CREATE USER 'arnica'@'127.0.0.1' IDENTIFIED BY 'arnica';
  GRANT ALL ON \`arnica\\_%\`.* TO 'arnica'@'127.0.0.1';

Then put this line in a .env file beside package.json:

  DATABASE_URL=mysql://arnica:arnica@${host}/arnica_dev`
    : `No MySQL server answered at ${host} (${error.code}).
Start one, or set another address in the environment or in a .env file beside package.json:

  ${EXAMPLE_SETTING}`;

/** Rejects, with instructions, unless the user in `databaseUrl` can manage `arnica_` databases. */
const assertDatabaseAccess = async databaseUrl => {
  if (
    !URL.canParse(databaseUrl) ||
    !databaseUrl.startsWith('mysql://') ||
    !getDatabaseName(databaseUrl)
  ) {
    throw new Error(
      `DATABASE_URL is malformed. Expected:\n\n  ${EXAMPLE_SETTING}`,
    );
  }
  try {
    // MySQL checks the privilege even though no database has this random name.
    await dropDatabase(buildRandomDatabaseUrl(databaseUrl));
  } catch (error) {
    throw new Error(describeConnectionError(new URL(databaseUrl), error));
  }
};

module.exports = {
  assertDatabaseAccess,
  buildRandomDatabaseUrl,
  connectToDatabase,
  decodeUuid,
  dropDatabase,
  encodeUuid,
  getDatabaseName,
  queryServer,
};
