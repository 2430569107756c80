const createReleaseConfig = require('../app.config');

module.exports = (context) => ({ ...createReleaseConfig(context), platforms: ['ios', 'android', 'web'] });
