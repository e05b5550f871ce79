const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 30_000;

/** Resolves the first truthy result of `getValue`. */
const waitUntil = async (getValue, description) => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting for ${description}`,
  );
};

module.exports = { waitUntil };
