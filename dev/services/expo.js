const { startProcess } = require('./processes');

const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  // The .env files belong to the dev runner and to react-native-config.
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise the generated schema.d.ts makes Expo write a tsconfig.json.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const startExpo = (expoArguments, env) =>
  startProcess(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    {
      env: { ...EXPO_ENVIRONMENT, ...env },
    },
  );

const runExpo = expoArguments => startExpo(expoArguments).completion;

module.exports = { runExpo, startExpo };
