const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Metro sees only what it watches, and both of these lie outside the app's folder.
const watchFolders = ['../core', '../node_modules'].map(folder => path.join(__dirname, folder));

module.exports = mergeConfig(getDefaultConfig(__dirname), {watchFolders});
