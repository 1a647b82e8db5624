module.exports = require('../host').hostModule('fs');
