const sharedConfig = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

function createNodeProject(displayName, directories) {
  return {
    ...sharedConfig,
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: { '\\.tsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  };
}

module.exports = {
  testTimeout: 90_000,
  projects: [
    createNodeProject('unit', ['entities', 'catalogue', 'lib', 'features']),
    createNodeProject('rules', ['rules']),
    createNodeProject('functions', ['functions', 'repositories']),
    {
      ...sharedConfig,
      displayName: 'adapters',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@?expo|@react-navigation|@gluestack-ui|lucide-react-native|standard-navigation))',
      ],
      testMatch: ['<rootDir>/test/adapters/**/*.test.ts?(x)'],
    },
  ],
};
