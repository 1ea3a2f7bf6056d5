const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, so a cached transform is valid only for the same ones.
  cacheVersion: [process.env.PATHLOOM_API_URL, process.env.PATHLOOM_INSTITUTION_CODE].join(),
  // Metro's watcher crashes when a tool deletes a temporary directory that it has just found.
  resolver: {
    blockList: [/[\\/](\.(venv|hypothesis|\w+_cache)|__pycache__|test-results)([\\/]|$)/],
  },
});
