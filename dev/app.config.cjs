const { expo } = require('@unocho/native/app.json');

const { name, slug, description, version, userInterfaceStyle, web } = expo;

module.exports = {
  name,
  slug,
  description,
  version,
  userInterfaceStyle,
  experiments: expo.experiments,
  platforms: ['web'],
  web: { ...web, favicon: `../packages/native/${web.favicon}` },
};
