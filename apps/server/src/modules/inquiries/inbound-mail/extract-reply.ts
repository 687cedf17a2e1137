import { runInNewContext } from 'node:vm';
import EmailReplyParser from 'email-reply-parser';
import { simpleParser, type ParsedMail } from 'mailparser';
import { createValidationError } from '../../../infrastructure/http/problem';
import { redactBuyerTokens } from '../buyer-links';

const PARSER_TIMEOUT_MS = 500;

export interface MailedReply {
  /** The text without quotations and signature. */
  body: string;
  mailText: string;
}

/** Recognizes RFC 3834 responses and their older equivalent, such as out-of-office replies. */
function isAutomaticMail({ headers }: ParsedMail): boolean {
  return (
    !/^no\b/i.test(String(headers.get('auto-submitted') ?? 'no')) ||
    /^(bulk|junk|auto_reply)$/i.test(String(headers.get('precedence')))
  );
}

function removeQuotations(text: string): string {
  try {
    // The parser's patterns backtrack polynomially, and only `vm` can interrupt a running match.
    const parseReply = (): string => new EmailReplyParser().parseReply(text);
    return runInNewContext(
      'parseReply()',
      { parseReply },
      { timeout: PARSER_TIMEOUT_MS },
    ) as string;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_SCRIPT_EXECUTION_TIMEOUT') throw error;
    return text;
  }
}

/** Reads an RFC 5322 message. Returns null for an automatic response. Attachments are ignored. */
export async function extractReply(rawMessage: Buffer): Promise<MailedReply | null> {
  const mail = await simpleParser(rawMessage, { skipTextToHtml: true, skipImageLinks: true }).catch(
    () => {
      // Parsing is deterministic, so the sending server must not retry.
      throw createValidationError(
        'message',
        "We couldn't read this message. Send it again as plain text.",
      );
    },
  );
  if (isAutomaticMail(mail)) return null;
  const mailText = redactBuyerTokens((mail.text ?? '').replaceAll('\0', '')).trim();
  return { body: removeQuotations(mailText).trim() || mailText, mailText };
}
