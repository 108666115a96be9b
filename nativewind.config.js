// The options of withNativeWind, for the release and the development Metro configurations.
module.exports = {
  input: './src/global.css',
  // NativeWind's default rem is 14, which would make `h-11` smaller than a 44-point touch target.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
