const { expo } = require('../app.json');

// Native settings come from the development build, which is built from the root configuration.
const { name, slug, scheme, version, platforms, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  web: { output: 'single', favicon: '../assets/logo.png' },
};
