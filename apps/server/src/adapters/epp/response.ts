import type { Element } from '@xmldom/xmldom';
import type { RegistryErrorCode } from '../../interfaces/registry';
import { describeRefusal, ProviderError } from '../registry/provider';
import { findElement, findText } from './xml';

/** RFC 5730, section 3. Any other code from 2000 is a plain refusal. */
const ERROR_CODES: Record<number, RegistryErrorCode> = {
  // A billing failure concerns the operator's balance, so a later attempt can succeed.
  2104: 'unavailable',
  2106: 'transfer_ineligible',
  2200: 'unavailable',
  2202: 'invalid_auth_code',
  2300: 'transfer_pending',
  2301: 'no_transfer',
  2302: 'name_unavailable',
  2303: 'not_found',
  2304: 'status_prohibited',
  2400: 'unavailable',
  2500: 'unavailable',
  2501: 'unavailable',
  2502: 'unavailable',
};

export const RESULT_CODES = {
  actionPending: 1001,
  firstFailure: 2000,
  authorizationError: 2201,
  objectExists: 2302,
  firstConnectionClosing: 2500,
};

export interface EppResponse {
  root: Element;
  resultCode: number;
  message: string;
  clientTransactionId: string | undefined;
  /** The server's transaction identifier. */
  registryId: string;
}

export function readResponse(root: Element): EppResponse {
  const result = findElement(root, 'epp:result');
  const resultCode = Number(result?.getAttribute('code'));
  if (!resultCode) throw new Error('The frame has no result code');
  const transaction = findElement(root, 'epp:trID');
  return {
    root,
    resultCode,
    message: [findText(result, 'epp:msg'), findText(result, 'epp:reason')]
      .filter(Boolean)
      .join(': '),
    clientTransactionId: findText(transaction, 'epp:clTRID'),
    registryId: findText(transaction, 'epp:svTRID') ?? '',
  };
}

export class EppResultError extends ProviderError {
  readonly resultCode: number;

  constructor({ resultCode, message }: EppResponse, secret?: string) {
    const code = ERROR_CODES[resultCode];
    super(code ?? 'rejected', code ? {} : { userMessage: describeRefusal(message, secret) });
    this.resultCode = resultCode;
  }
}

export function hasResultCode(error: unknown, resultCode: number): boolean {
  return error instanceof EppResultError && error.resultCode === resultCode;
}
