module.exports = require('../host').hostModule('systemText');
