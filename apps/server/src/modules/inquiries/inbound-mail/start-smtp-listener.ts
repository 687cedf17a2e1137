import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerEnvelope } from 'smtp-server';
import type { Context } from '../../../infrastructure/context';
import { ProblemError } from '../../../infrastructure/http/problem';
import { hasRestoreHold } from '../../../infrastructure/restore-hold';
import type { StopFunction } from '../../../infrastructure/server-module';
import { inboundMailSettings } from '../settings';
import { getInquiryIdByAddress, receiveReply } from './receive-reply';

const MAX_MAIL_BYTE_COUNT = 2 * 2 ** 20;

/** SMTP reply codes by HTTP status. The sender retries after a 4xx code and bounces after a 5xx. */
const REPLY_CODES: Record<number, number> = { 413: 552, 429: 451, 503: 451 };

function convertToSmtpError(context: Context, error: unknown): Error {
  if (error instanceof ProblemError) {
    return Object.assign(new Error(error.detail), {
      responseCode: REPLY_CODES[error.status] ?? 550,
    });
  }
  context.reportError(error, { source: 'inbound-mail' });
  return Object.assign(new Error('Try again later.'), { responseCode: 451 });
}

async function receiveData(
  context: Context,
  stream: SMTPServerDataStream,
  { mailFrom, rcptTo }: SMTPServerEnvelope,
): Promise<void> {
  const chunks: Buffer[] = [];
  // smtp-server only flags an oversized message, and replies once the stream is drained.
  for await (const chunk of stream) if (!stream.sizeExceeded) chunks.push(chunk as Buffer);
  if (stream.sizeExceeded) {
    throw new ProblemError(413, 'limit_exceeded', 'The message is larger than the limit of 2 MB.');
  }
  if (await hasRestoreHold(context)) throw new ProblemError(503, 'maintenance', 'Try again later.');
  const isBounce = !mailFrom || mailFrom.address === '';
  if (isBounce) return;
  for (const { address } of rcptTo) await receiveReply(context, address, Buffer.concat(chunks));
}

/** Accepts buyers' replies. It relays nothing, and refuses every recipient but a reply address. */
export async function startSmtpListener(context: Context): Promise<StopFunction> {
  const { port, host, pemFile } = context.getSettings(inboundMailSettings);
  if (port === undefined) return () => {};

  function sendResult(result: Promise<unknown>, callback: (error?: Error) => void): void {
    result.then(
      () => callback(),
      (error: unknown) => callback(convertToSmtpError(context, error)),
    );
  }

  const pem = pemFile === undefined ? undefined : await readFile(pemFile);
  const server = new SMTPServer({
    ...(pem && { key: pem, cert: pem }),
    disabledCommands: pem ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MAIL_BYTE_COUNT,
    maxClients: 50,
    closeTimeout: 5000,
    onRcptTo: ({ address }, _session, callback) =>
      sendResult(getInquiryIdByAddress(context, address), callback),
    onData: (stream, { envelope }, callback) =>
      sendResult(receiveData(context, stream, envelope), callback),
  });
  server.on('error', (error) => context.logger.warn({ err: error }, 'SMTP connection failed'));
  await once(server.listen(port, host), 'listening');
  return () => new Promise((resolve) => server.close(resolve));
}
