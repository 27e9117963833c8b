const productionConfig = require('../app.config');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  web: { favicon: productionConfig.icon },
};
