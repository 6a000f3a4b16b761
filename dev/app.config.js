const extendConfig = require('../app.config');
const { expo } = require('../app.json');

/** Expo resolves the asset paths of app.json from the project root, which here is dev/. */
const rebasePath = (_key, value) => (typeof value === 'string' ? value.replace(/^\.\//, '../') : value);

module.exports = () => extendConfig({ config: JSON.parse(JSON.stringify(expo), rebasePath) });
