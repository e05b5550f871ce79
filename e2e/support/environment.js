// Playwright's workers are separate processes, which inherit the global setup's variables.
export const publishEnvironment = environment => {
  process.env.ARNICA_E2E_ENVIRONMENT = JSON.stringify(environment);
};

/** @returns {{backend: import('../../dev/services/backend').Backend, previewUrl: string}} */
export const getEnvironment = () =>
  JSON.parse(process.env.ARNICA_E2E_ENVIRONMENT);
