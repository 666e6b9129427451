module.exports = require('./test/createJestProject')('ios');
