const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { enableInlineRequires } = require('../scripts/enableInlineRequires');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = enableInlineRequires(config);
