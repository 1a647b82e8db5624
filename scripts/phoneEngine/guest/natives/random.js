module.exports = require('../host').hostModule('random');
