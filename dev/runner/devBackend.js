const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { seedNetwork } = require('../seed');
const { buildServer, startBackend } = require('../services/backend');
const {
  assertDatabaseAccess,
  dropDatabase,
  getDatabaseName,
  queryServer,
} = require('../services/database');
const { DATABASE_URL } = require('../services/settings');
const { getPorts } = require('./ports');

/** This table exists only while the seed runs, so finding it means that a seed was interrupted. */
const SEED_MARKER_TABLE = 'dev_seed_in_progress';

/** Media belongs to a database, which several checkouts can share, so it is stored outside them. */
const getMediaDirectory = databaseName => {
  const { hostname, port } = new URL(DATABASE_URL);
  return path.join(
    os.homedir(),
    '.local/share/arnica-dev',
    `${hostname}-${port}-${databaseName}`,
  );
};

const isSeedNeeded = async databaseName => {
  const tables = await queryServer(
    DATABASE_URL,
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = ?',
    [databaseName],
  );
  return (
    tables.length === 0 ||
    tables.some(table => table.name === SEED_MARKER_TABLE)
  );
};

const beginSeed = async databaseName => {
  await dropDatabase(DATABASE_URL);
  await fs.rm(getMediaDirectory(databaseName), {
    recursive: true,
    force: true,
  });
  await queryServer(DATABASE_URL, 'CREATE DATABASE ?? CHARACTER SET utf8mb4', [
    databaseName,
  ]);
  await queryServer(DATABASE_URL, 'CREATE TABLE ??.?? (id INT PRIMARY KEY)', [
    databaseName,
    SEED_MARKER_TABLE,
  ]);
};

const finishSeed = databaseName =>
  queryServer(DATABASE_URL, 'DROP TABLE ??.??', [
    databaseName,
    SEED_MARKER_TABLE,
  ]);

/** Starts the server and the mail inbox on the dev database, which is seeded if it is new or `shouldReset` is true. */
const startDevBackend = async ({ shouldReset }) => {
  await assertDatabaseAccess(DATABASE_URL);
  const databaseName = getDatabaseName(DATABASE_URL);
  const ports = await getPorts();
  const previewUrl = `http://localhost:${ports.previewPort}`;
  const serverPath = await buildServer();

  const shouldSeed = shouldReset || (await isSeedNeeded(databaseName));
  if (shouldSeed) {
    console.log(`Seeding ${databaseName}…`);
    await beginSeed(databaseName);
  }
  const services = await startBackend({
    ...ports,
    apiHost: process.env.ARNICA_DEV_API_HOST,
    databaseUrl: DATABASE_URL,
    mediaDirectory: getMediaDirectory(databaseName),
    previewUrl,
    serverPath,
  });
  if (shouldSeed) {
    await seedNetwork(services.backend);
    await finishSeed(databaseName);
  }
  return { ...services, ports, previewUrl };
};

module.exports = { startDevBackend };
