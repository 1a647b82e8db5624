module.exports = require('../host').hostModule('aesGcm');
