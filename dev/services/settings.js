const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const ENV_FILE_PATH = path.join(ROOT_DIRECTORY, '.env');

// Variables that are already set take precedence over the file.
if (fs.existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

const DATABASE_URL =
  process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/arnica_dev';

const { CHROMIUM_PATH } = process.env;

module.exports = {
  CHROMIUM_PATH,
  DATABASE_URL,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
};
