const { probePort } = require('../services/network');

const DEFAULT_PORTS = {
  ARNICA_DEV_API_PORT: 8080,
  ARNICA_DEV_METRO_PORT: 8081,
  ARNICA_DEV_PREVIEW_PORT: 8082,
  ARNICA_DEV_INBOX_PORT: 1080,
};

/** Resolves the port that `variableName` sets, or its default. Rejects if it cannot be bound. */
const getAvailablePort = async variableName => {
  const port = process.env[variableName] ?? DEFAULT_PORTS[variableName];
  try {
    return await probePort(Number(port));
  } catch (error) {
    throw new Error(
      `Cannot listen on port ${port} (${error.code}). Stop what uses it, such as a running \`npm run dev\`, or set ${variableName}.`,
    );
  }
};

const getPorts = async () => ({
  apiPort: await getAvailablePort('ARNICA_DEV_API_PORT'),
  metroPort: await getAvailablePort('ARNICA_DEV_METRO_PORT'),
  previewPort: await getAvailablePort('ARNICA_DEV_PREVIEW_PORT'),
  inboxPort: await getAvailablePort('ARNICA_DEV_INBOX_PORT'),
});

module.exports = { getPorts };
