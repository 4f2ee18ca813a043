const { withUniwindConfig } = require('uniwind/metro');

// Uniwind resolves these against the working directory, so Expo always runs from the root.
exports.withStyles = (config) =>
	withUniwindConfig(config, {
		cssEntryFile: './src/global.css',
		dtsFile: './src/types/uniwind-types.d.ts',
	});
