// The first render of a screen also transforms React Native's lazily loaded modules, which is slow on a cold cache.
module.exports = { ...require('./test/createJestProject')('ios'), testTimeout: 60_000 };
