import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'com.example.domainmanager';
const EAS_BUILD = process.env.EAS_BUILD;
const EAS_PROJECT_ID = process.env.EAS_PROJECT_ID;
const EXPO_PUBLIC_API_URL = process.env.EXPO_PUBLIC_API_URL;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;

const apiUrl = EXPO_PUBLIC_API_URL ? new URL(EXPO_PUBLIC_API_URL) : undefined;
const linkHost = apiUrl?.protocol === 'https:' ? apiUrl.hostname : undefined;
if (EAS_BUILD && !linkHost) {
  throw new Error(
    `EXPO_PUBLIC_API_URL is "${EXPO_PUBLIC_API_URL ?? ''}", expected the https origin of the API`,
  );
}

/** Links in mail that open the installed app. Landing and buyer pages stay in the browser. */
const linkPathPrefixes = [
  '/domains',
  '/inquiries',
  '/transfers',
  '/orders',
  '/sales',
  '/leases',
  '/bulk-jobs',
  '/notifications',
  '/payment-profiles',
  '/contacts',
  '/sell',
  '/watch-list',
  '/security',
  '/claim',
];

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
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`, `webcredentials:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSFaceIDUsageDescription:
        'Face ID confirms that it is you when you sign in or change who controls a domain.',
    },
  },
  android: {
    package: APP_IDENTIFIER,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The offline cache lists the whole portfolio.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#14171F',
    },
    permissions: ['android.permission.USE_BIOMETRIC', 'android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: linkPathPrefixes.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  experiments: { reactCompiler: true },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-font',
      {
        ios: { fonts: fontFiles.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: fontFiles }] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#15181E' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#2650D4' }],
  ],
};

export default config;
