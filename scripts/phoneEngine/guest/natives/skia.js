module.exports = require('../host').hostModule('skia');
