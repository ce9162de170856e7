const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// These directories hold no app source, and crawling the Python environment is slow.
const blockList = ['server', 'dist', 'test-results'].map(directory => {
  const absolutePath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${absolutePath.replace(/[^\w/]/g, '\\$&')}`);
});

module.exports = mergeConfig(getDefaultConfig(__dirname), {resolver: {blockList}});
