/** `npm run dev`: the server, a mail inbox, Metro for phones and the browser preview. */
const { PASSWORD } = require('../factories/accounts');
const { PATIENT_LOGINS, PHARMACIST_LOGINS } = require('../seed/logins');
const { startExpo } = require('../services/expo');
const { waitForService } = require('../services/network');
const { runScript } = require('../services/processes');
const { startDevBackend } = require('./devBackend');

const formatLogins = () =>
  Object.values({ ...PATIENT_LOGINS, ...PHARMACIST_LOGINS })
    .filter(login => login.description)
    .map(login => `  ${login.email.padEnd(22)}${login.description}`)
    .join('\n');

runScript(async () => {
  const { backend, completion, ports, previewUrl } = await startDevBackend({
    shouldReset: false,
  });

  const metroUrl = `http://localhost:${ports.metroPort}`;
  const env = { EXPO_PUBLIC_API_URL: backend.apiUrl };
  const metro = startExpo(
    ['start', '--port', ports.metroPort],
    env,
  );
  const preview = startExpo(
    ['start', 'dev', '--web', '--localhost', '--port', ports.previewPort],
    env,
  );
  await Promise.all([
    waitForService(metro, `${metroUrl}/status`),
    waitForService(preview, `${previewUrl}/status`),
  ]);

  console.log(`
Arnica is running. Ctrl-C stops it.

  Browser preview       ${previewUrl}  (the first load builds the app)
  Mail inbox            ${backend.inboxUrl}
  API                   ${backend.apiUrl}
  Metro for phones      ${metroUrl}

Test logins, all with the password ${PASSWORD}

${formatLogins()}
`);

  await Promise.race([completion, metro.completion, preview.completion]);
  // One service has stopped, and exiting stops the others.
  process.exit();
});
