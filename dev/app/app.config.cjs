module.exports = require('../../app.config.cjs');
