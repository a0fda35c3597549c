// A `.test.jsx` file renders React Native and runs once per platform. A `.test.js` file runs in Node.
const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{dev,src,test}/**/*.test.jsx'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.js'],
}));

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{content,dev,scripts,server,src,test}/**/*.test.js'],
};

export default { projects: [...platformProjects, nodeProject], testTimeout: 120_000 };
