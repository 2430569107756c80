const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [__dirname];
  config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(build|dev-data)[\\/]/].flat();
  // NativeWind's default rem is 14 on phones, which would shrink 44-point targets to 38.5.
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/app/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
