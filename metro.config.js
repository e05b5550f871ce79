const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's output and the dev server's media change often and hold no modules.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]server[\\/]target[\\/].*/,
  /[\\/]\.dev-data[\\/].*/,
];

module.exports = config;
