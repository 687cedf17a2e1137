import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/test-server';
import { startSmtpTestServer } from '../../../../../test/support/smtp-test-server';
import { createSmtpMailer } from '../../adapters/smtp-mailer';
import { enqueueMail } from './outbox';

let smtp;
let server;
let userId;

beforeAll(async () => {
  smtp = await startSmtpTestServer();
  const mailer = createSmtpMailer({ SMTP_URL: smtp.url, MAIL_FROM: 'service@example.com' });
  server = await startTestServer({ providers: { mailer }, environment: { LOG_LEVEL: 'error' } });
  ({ userId } = await server.createAccount());
  await server.waitForTasks();
});
beforeEach(() => {
  smtp.messages.length = 0;
});
afterAll(async () => {
  await server.stop();
  await smtp.close();
});

async function sendMail(content) {
  await server.context.database.runAsUser(userId, (transaction) =>
    enqueueMail(server.context, transaction, content),
  );
  await server.waitForTasks();
}

test('delivers by SMTP and keeps markup and line breaks as text', async () => {
  await sendMail({
    to: 'owner@example.com',
    subject: 'Offer\r\nBcc: other@example.com',
    paragraphs: ['<b>bold</b>'],
  });

  expect(smtp.messages).toHaveLength(1);
  const [message] = smtp.messages;
  expect(message.recipients).toEqual(['owner@example.com']);
  expect(message.bcc).toBeUndefined();
  expect(message.text).toContain('<b>bold</b>');
  expect(message.html).toContain('&lt;b&gt;bold&lt;/b&gt;');
  expect(await server.queryRows('SELECT id FROM outgoing_mail')).toEqual([]);
});

test('sends nothing when the transaction rolls back', async () => {
  const operation = server.context.database.runAsUser(userId, async (transaction) => {
    await enqueueMail(server.context, transaction, {
      to: 'owner@example.com',
      subject: 'Paid',
      paragraphs: [],
    });
    throw new Error('rollback');
  });
  await expect(operation).rejects.toThrow('rollback');
  await server.waitForTasks();
  expect(smtp.messages).toEqual([]);
});

test('does not retry a recipient that the SMTP server refuses permanently', async () => {
  await sendMail({ to: 'unknown@example.com', subject: 'Paid', paragraphs: [] });
  expect(smtp.messages).toEqual([]);
  expect(await server.queryRows('SELECT id FROM outgoing_mail')).toEqual([]);
});
