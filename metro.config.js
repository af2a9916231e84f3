const { getDefaultConfig } = require('expo/metro-config');
const { enableInlineRequires } = require('./scripts/enableInlineRequires');

module.exports = enableInlineRequires(getDefaultConfig(__dirname));
