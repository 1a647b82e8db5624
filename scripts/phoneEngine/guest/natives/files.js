module.exports = require('../host').hostModule('files');
