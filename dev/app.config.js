const app = require('../app.json').expo;

/** The app's config without its plugins and pictures, which matter only to a native build. */
module.exports = {
  name: app.name,
  version: app.version,
  scheme: app.scheme,
  userInterfaceStyle: app.userInterfaceStyle,
  extra: app.extra,
  platforms: ['ios', 'android', 'web'],
  // The server's QR code finds the development build by its slug, and its I and A keys by these ids.
  slug: app.slug,
  ios: { bundleIdentifier: app.ios.bundleIdentifier },
  android: { package: app.android.package },
};
