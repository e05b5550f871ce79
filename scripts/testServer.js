/** Runs `cargo test`, with this script's arguments, against the MySQL server in DATABASE_URL. */
const { assertDatabaseAccess } = require('../dev/services/database');
const { runProcess, runScript } = require('../dev/services/processes');
const { DATABASE_URL, SERVER_DIRECTORY } = require('../dev/services/settings');

runScript(async () => {
  await assertDatabaseAccess(DATABASE_URL);
  await runProcess('cargo', ['test', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL },
  });
});
