const { require: requireTypeScript } = require('tsx/cjs/api');

const config = requireTypeScript('../app.config.ts', __filename).default;

// Expo resolves the config's paths against this folder, one below the root.
module.exports = JSON.parse(JSON.stringify(config), (_key, value) =>
	typeof value === 'string' ? value.replace(/^\.\//, '../') : value,
);
