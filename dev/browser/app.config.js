const phoneConfig = require('../../app.config.js');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...phoneConfig,
  platforms: ['web'],
  icon: '../../assets/icon.png',
  plugins: [['expo-router', { sitemap: false }]],
  web: { output: 'single', lang: 'en-GB', favicon: '../../assets/favicon.png' },
};
