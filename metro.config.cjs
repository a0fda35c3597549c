const { getDefaultConfig } = require('expo/metro-config');

module.exports = require('./scripts/withInlineRequires.cjs')(getDefaultConfig(__dirname));
