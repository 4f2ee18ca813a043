const { getDefaultConfig } = require('expo/metro-config');

const { withStyles } = require('./scripts/metro-styles');

const { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_CONTACT_EMAIL } = process.env;

module.exports = withStyles({
	...getDefaultConfig(__dirname),
	// Metro's cache would otherwise put an earlier build's settings into this one.
	cacheVersion: `${EXPO_PUBLIC_API_URL} ${EXPO_PUBLIC_CONTACT_EMAIL}`,
});
