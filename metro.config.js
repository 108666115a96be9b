const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  // NativeWind's default rem is 14, which would make `h-11` smaller than a 44-point touch target.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
