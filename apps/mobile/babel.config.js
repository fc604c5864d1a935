// Metro looks for Babel's configuration only in this directory.
module.exports = require('../../babel.config.js');
