export default {
  projects: [
    {
      displayName: 'core',
      roots: ['<rootDir>/packages/core/src'],
      transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
  ],
};
