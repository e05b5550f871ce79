const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [appConfig.projectRoot];
config.resolver.blockList = appConfig.resolver.blockList;

module.exports = config;
