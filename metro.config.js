const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cargo's output is large, changes often and holds no modules.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]server[\\/]target[\\/].*/,
];

module.exports = config;
