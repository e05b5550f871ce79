const which = require('which');
const { CHROMIUM_PATH } = require('../../dev/services/settings');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const executablePath =
    CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
};

module.exports = { findChromium };
