const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise crawl and watch the server's virtual environment and build output.
const blockList = ['server', 'build', 'screenshots', 'test-results'].map((directory) => {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
});

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { blockList } });
