const { getDefaultConfig } = require('expo/metro-config');

const { withStyles } = require('./scripts/metro-styles');

module.exports = withStyles(getDefaultConfig(__dirname));
