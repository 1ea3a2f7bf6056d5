const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these values, so a cached transform is valid only for the same ones.
  cacheVersion: [process.env.PATHLOOM_API_URL, process.env.PATHLOOM_INSTITUTION_CODE].join(),
  resolver: { blockList: [/[\\/]\.(venv|mypy_cache)([\\/]|$)/, /[\\/]test-results([\\/]|$)/] },
});
