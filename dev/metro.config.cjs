const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const withInlineRequires = require('../scripts/withInlineRequires.cjs');

module.exports = {
  ...withInlineRequires(getDefaultConfig(__dirname)),
  // Without this, edits outside dev/ are silently ignored.
  watchFolders: [path.dirname(__dirname)],
};
