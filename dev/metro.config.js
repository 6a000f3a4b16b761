const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { assetExts, sourceExts } = require('../metro.config').resolver;

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, '..')];
Object.assign(config.resolver, { assetExts, sourceExts });

module.exports = config;
