import type { ExpoConfig } from 'expo/config';

const fontFiles = [
  { weight: 400, path: '400Regular/Inter_400Regular.ttf' },
  { weight: 500, path: '500Medium/Inter_500Medium.ttf' },
  { weight: 600, path: '600SemiBold/Inter_600SemiBold.ttf' },
].map(({ weight, path }) => ({
  weight,
  path: `../../node_modules/@expo-google-fonts/inter/${path}`,
}));

const config: ExpoConfig = {
  name: 'Domain Manager',
  slug: 'domain-manager',
  scheme: 'domainmanager',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production', default: false }, sitemap: false }],
    [
      'expo-font',
      {
        ios: { fonts: fontFiles.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: fontFiles }] },
      },
    ],
  ],
};

export default config;
