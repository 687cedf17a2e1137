const untranspiledPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  'burnt',
  'lucide-react-native',
];

function defineAppProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile/src', '<rootDir>/test/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
    // Passing a fake immediate to the real clearImmediate, as StatusBar would, stalls Node's event loop.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      roots: ['<rootDir>/packages/core/src'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
    defineAppProject('ios'),
    defineAppProject('android'),
  ],
};
