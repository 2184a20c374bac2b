const { dirname } = require('node:path');

// The stand-in server is loaded by tsx, which would otherwise compile it with the app's settings.
process.env.TSX_TSCONFIG_PATH = require.resolve('../tsconfig.json');

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const solarIcons = dirname(require.resolve('@solar-icons/react-native/package.json'));
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: './__tests__/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./__tests__/support/setup.js'],
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', '(.pnpm|@solar-icons|@shopify/flash-list|@gorhom|'),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // The Node build, which can reach the stand-in server.
      '^axios$': require.resolve('axios'),
      '^@solar-icons/react-native/(.+/.+)$': `${solarIcons}/dist/icons/$1.mjs`,
    },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios', ['<rootDir>/__tests__/**/*.test.tsx']),
    project('android', ['<rootDir>/__tests__/device/*.test.tsx']),
  ],
};
