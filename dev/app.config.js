const { name, slug, version, platforms, web } = require('../app.json').expo;

module.exports = { name, slug, version, platforms, web: { lang: web.lang } };
