const { version } = require('./package.json');

module.exports = {
  name: 'Bill Forecaster',
  slug: 'bill-forecaster',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single' },
};
