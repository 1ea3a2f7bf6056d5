// The phone's Metro configuration, plus a `web` platform for the browser preview.
const { mergeConfig } = require('@react-native/metro-config');

const baseConfig = require('../../metro.config');

const WEB_PLATFORM_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    preferNativePlatform: false,
    mainFields: ['browser', 'module', 'main'],
    // zustand's browser build uses `import.meta`, which a Metro bundle cannot contain.
    unstable_conditionNames: [moduleName.startsWith('zustand') ? 'react-native' : 'browser'],
  };
  return context.resolveRequest(
    webContext,
    WEB_PLATFORM_MODULES[moduleName] ?? moduleName,
    platform,
  );
}

module.exports = mergeConfig(baseConfig, { resolver: { resolveRequest } });
