const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: true },
};
