const expoPreset = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'three|d3-.*|internmap|@noble|@exodus|lucide-react-native|uuid|unpdf';
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
// The app is built with the React Compiler, so its screens are tested with it too.
const nativeTransform = [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true } },
];

module.exports = {
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      // `*.test.ts`: calculations, storage and the server, with no React Native module.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}|cookie|@fastify/cookie)/)`],
      moduleNameMapper,
    },
    {
      // `*.test.tsx`: screens and components.
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      transform: { '\\.[jt]sx?$': nativeTransform, '\\.mjs$': nativeTransform },
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(.pnpm|', `(.pnpm|${ESM_PACKAGES}|`),
      ),
      moduleNameMapper: { ...moduleNameMapper, '^@react-three/fiber$': '@react-three/fiber/native' },
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpNativeMocks.ts'],
    },
  ],
};
