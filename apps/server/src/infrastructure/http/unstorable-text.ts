import type { Api } from './api';
import { ProblemError } from './problem';

/** PostgreSQL's `text` and `jsonb` refuse U+0000 and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /\0|\p{Surrogate}/u;

export function createUnstorableTextError(): ProblemError {
  return new ProblemError(
    400,
    'validation_failed',
    'The text contains a control character. Remove it and try again.',
  );
}

function hasUnstorableText(body: unknown): boolean {
  const values = [body];
  for (const value of values) {
    if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) return true;
    if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) continue;
    for (const member of Object.values(value)) values.push(member);
  }
  return false;
}

/** A `json` column accepts such text, which would then fail the task that reads it. */
export function refuseUnstorableText(api: Api): void {
  // After validation, so that a schema's error, which names the field, takes precedence.
  api.addHook('preHandler', ({ body }, _reply, done) =>
    done(hasUnstorableText(body) ? createUnstorableTextError() : undefined),
  );
}
