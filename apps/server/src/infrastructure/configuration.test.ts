import { expect, test } from 'vitest';
import { smtpSettings } from '../adapters/smtp-mailer';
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
