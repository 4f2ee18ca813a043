const path = require('node:path');

const { require: requireTypeScript } = require('tsx/cjs/api');

const config = requireTypeScript('../app.config.ts', __filename).default;

// Expo resolves paths against this folder, except the favicon's: that follows the working directory.
module.exports = JSON.parse(JSON.stringify(config), (key, value) => {
	if (key === 'favicon') return path.join(__dirname, '..', value);
	return typeof value === 'string' ? value.replace(/^\.\//, '../') : value;
});
