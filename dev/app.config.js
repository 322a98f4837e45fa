const { expo } = require('../app.json');

// The native configuration belongs to the root project, which builds the development client.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  platforms: [...expo.platforms, 'web'],
  experiments: { reactCompiler: expo.experiments.reactCompiler },
  plugins: [['expo-router', { sitemap: false }]],
};
