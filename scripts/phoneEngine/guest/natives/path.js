module.exports = require('../host').hostModule('path');
