import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { smtpSettings } from '../adapters/smtp-mailer';
import { createProductionServer } from '../create-production-server';
import { serverSettings, validateEnvironment } from './configuration';

test('lists every missing or invalid variable in one error, without their values', () => {
  const environment = {
    PUBLIC_URL: 'https://app.example.com',
    ENCRYPTION_KEYS: 'c2VjcmV0',
    MAIL_FROM: 'a@example.com',
  };
  expect(() => validateEnvironment(environment, [serverSettings, smtpSettings])).toThrow(
    [
      'Invalid configuration:',
      '  DATABASE_URL: missing',
      '  ENCRYPTION_KEYS: expected 32 bytes in base64',
      '  SMTP_URL: missing',
    ].join('\n'),
  );
});

test('deploy/environment.example lacks only the values that it leaves empty', async () => {
  const environment = parseEnv(readFileSync('deploy/environment.example', 'utf8'));
  const { message } = await createProductionServer(environment).catch((error) => error);
  expect([...new Set(message.match(/(?<=^ {2})\w+/gm))].sort()).toEqual([
    'ENCRYPTION_KEYS',
    'OPERATOR_CONTACT',
    'REGISTRY_RESELLER_TOKEN',
    'REGISTRY_RESELLER_USERNAME',
    'STRIPE_SECRET_KEY',
    'STRIPE_WEBHOOK_SECRETS',
  ]);
});
