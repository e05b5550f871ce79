/** `npm run dev:reset`: drops the dev database and its media, and seeds them again. */
const { runScript } = require('../services/processes');
const { startDevBackend } = require('./devBackend');

runScript(async () => {
  const services = await startDevBackend({ shouldReset: true });
  await services.stop();
  console.log('The dev data is reset. Start the app with `npm run dev`.');
});
