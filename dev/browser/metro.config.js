const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const sourceDirectories = ['app', 'src'].map((name) => path.resolve(__dirname, '../..', name));
config.watchFolders = [...config.watchFolders, ...sourceDirectories];

module.exports = config;
