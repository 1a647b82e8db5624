module.exports = require('../host').hostModule('runtime');
