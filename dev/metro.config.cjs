module.exports = require('@unocho/native/metro.config');
