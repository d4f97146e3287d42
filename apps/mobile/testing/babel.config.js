const app = require('../babel.config');

// Metro understands import(), but Jest's loader needs it turned into require().
module.exports = { ...app, plugins: ['@babel/plugin-transform-dynamic-import'] };
