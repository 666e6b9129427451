const createJestProject = require('../mobile/test/createJestProject');

function createAcceptanceProject(platform) {
  const project = createJestProject(platform);
  return {
    ...project,
    displayName: platform,
    rootDir: `${__dirname}/..`,
    roots: [`${__dirname}/acceptance`],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: require.resolve('./acceptance/support/NetworkEnvironment.cjs'),
    setupFilesAfterEnv: [...project.setupFilesAfterEnv, require.resolve('./acceptance/support/installNetwork.cjs')],
  };
}

module.exports = { projects: ['ios', 'android'].map(createAcceptanceProject), testTimeout: 90_000, maxWorkers: 2 };
