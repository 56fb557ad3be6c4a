const { expo } = require('../app.json');

// Icons, permissions and config plugins apply only to native builds, which the root project makes.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
