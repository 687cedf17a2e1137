import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from '../interfaces/mailer';

export const smtpSettings = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
});

/** A 5xx reply to the recipient or the message is final (RFC 5321, section 4.2.1). */
const permanentRefusalSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number().min(500),
});

export function createSmtpMailer(settings: z.output<typeof smtpSettings>): Mailer {
  const transport = createTransport(settings.SMTP_URL);
  return {
    async sendMail({ to, ...message }) {
      try {
        await transport.sendMail({
          ...message,
          from: settings.MAIL_FROM,
          // The object form is never parsed as a list of addresses.
          to: { name: '', address: to },
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
        return 'accepted';
      } catch (error) {
        if (permanentRefusalSchema.safeParse(error).success) return 'refused';
        throw error;
      }
    },
  };
}
