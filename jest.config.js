// A `.test.jsx` file renders React Native and runs once per platform. A `.test.js` file runs in Node.
const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{dev,src,test}/**/*.test.jsx'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/setupNativeMocks.js',
    '<rootDir>/test/support/failOnConsoleOutput.js',
  ],
}));

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
  testMatch: ['<rootDir>/{content,dev,scripts,server,src,test}/**/*.test.js'],
};

const browserProject = {
  displayName: 'browser',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/browser/**/*.test.js'],
  globalSetup: '<rootDir>/test/browser/globalSetup.js',
};

export default {
  projects: [...platformProjects, nodeProject, browserProject],
  testTimeout: 120_000,
};
