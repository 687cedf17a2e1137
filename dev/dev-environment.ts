import type { Environment } from '@domain-manager/server/infrastructure/configuration';
import { SAMPLE_CONTACT } from './seed/seed-contact';

/** Development defaults. Mail listeners use the ports after `port`. */
export function createDevEnvironment(databaseUrl: string, port: number): Environment {
  return {
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://localhost:${port}`,
    SMTP_URL: `smtp://127.0.0.1:${port + 1}`,
    INBOUND_SMTP_PORT: String(port + 3),
    MAIL_FROM: 'Domain Manager <notifications@domain-manager.example>',
    ENCRYPTION_KEYS: Buffer.alloc(32, 'development').toString('base64'),
    NAMESERVERS: 'ns1.domain-manager.example,ns2.domain-manager.example',
    OPERATOR_CONTACT: JSON.stringify({ ...SAMPLE_CONTACT, organization: 'Domain Manager' }),
    WEB_ADDRESSES: '127.0.0.1',
    AUTH_REQUEST_LIMIT_PER_ADDRESS: '100000',
    LOG_LEVEL: 'warn',
  };
}
