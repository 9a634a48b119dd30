const { version } = require('./package.json');

module.exports = {
  name: 'Spadtag',
  slug: 'spadtag',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
};
