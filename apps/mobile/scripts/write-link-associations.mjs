// Writes the two files that let the phone apps open the server's links.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import expoConfig from 'expo/config/index.js';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist/links/.well-known';

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'expected 32 hexadecimal bytes separated by colons');

const { data: settings, error } = z
  .object({
    APP_IDENTIFIER: z.string().min(1),
    APPLE_TEAM_ID: z.string().regex(/^[A-Z\d]{10}$/, 'expected 10 capital letters or digits'),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((text) => text.split(','))
      .pipe(z.array(fingerprintSchema)),
  })
  .safeParse(process.env);
if (error) {
  console.error(z.prettifyError(error));
  process.exit(1);
}

const { ios, android } = expoConfig.getConfig(process.cwd(), { skipPlugins: true }).exp;
if (android.intentFilters.length === 0) {
  console.error('EXPO_PUBLIC_API_URL must be the https origin of the API');
  process.exit(1);
}

const documents = {
  'apple-app-site-association': {
    applinks: {
      details: [
        {
          appIDs: [`${settings.APPLE_TEAM_ID}.${ios.bundleIdentifier}`],
          components: android.intentFilters[0].data.map(({ pathPrefix }) => ({
            '/': `${pathPrefix}*`,
          })),
        },
      ],
    },
    webcredentials: { apps: [`${settings.APPLE_TEAM_ID}.${ios.bundleIdentifier}`] },
  },
  'assetlinks.json': [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: android.package,
        sha256_cert_fingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ],
};

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [fileName, document] of Object.entries(documents)) {
  await writeFile(join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(document, null, 2)}\n`);
}
