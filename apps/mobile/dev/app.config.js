const { expo } = require('../app.json');

// Native builds come from the parent project. This one only serves JavaScript.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  web: { favicon: '../assets/logo.png' },
  plugins: [],
};
