// The Expo config of both entries.
module.exports = {
  name: 'Waslet',
  slug: 'waslet',
  scheme: 'waslet',
  version: require('./package.json').version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.waslet.rider', supportsTablet: true },
  android: { package: 'app.waslet.rider' },
  web: { bundler: 'metro', output: 'single' },
};
