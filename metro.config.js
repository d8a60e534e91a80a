const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');

// The emulators write logs and copies of the functions there while Metro watches.
const output = path.join(__dirname, 'out', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: new RegExp(`^${escapeRegExp(output)}`) },
});
