const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { resolver, transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [join(__dirname, '..')];
config.resolver.assetExts = resolver.assetExts;
config.resolver.sourceExts = resolver.sourceExts;
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
