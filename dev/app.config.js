const { name, slug, version, scheme, userInterfaceStyle, extra } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
};
