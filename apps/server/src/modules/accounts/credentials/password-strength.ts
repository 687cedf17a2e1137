import type { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { maxBy } from 'es-toolkit';
import type { Context } from '../../../infrastructure/context';
import { createValidationError } from '../../../infrastructure/http/problem';

/** zxcvbn's score 3 means at least 10^8 guesses. */
const MIN_SCORE = 3;
/** Bounds the estimator's run time, which is superlinear and blocks the event loop. */
const MAX_ESTIMATED_LENGTH = 64;
const PRODUCT_WORDS = ['domain', 'domains', 'manager', 'domainmanager', 'registrar', 'portfolio'];

const KNOWN_WORD_REASON =
  'it is close to a common password, your e-mail address or the name of this app';
const REASONS_BY_PATTERN: Record<string, string> = {
  dictionary: KNOWN_WORD_REASON,
  wordSequence: KNOWN_WORD_REASON,
  spatial: 'it follows a row of keys',
  repeat: 'it repeats itself',
  sequence: 'it uses a sequence like abc or 123',
  date: 'it is mostly a date',
};

/** Loads the dictionaries on first use, so that a worker process never holds them. */
async function createEstimator(): Promise<ZxcvbnFactory> {
  const [core, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new core.ZxcvbnFactory({
    dictionary,
    graphs: adjacencyGraphs,
    maxLength: MAX_ESTIMATED_LENGTH,
  });
}

export async function requireStrongPassword(
  context: Context,
  password: string,
  email: string,
): Promise<void> {
  const estimator = await context.getService(createEstimator);
  const contextWords = [email, ...email.split('@'), ...email.split(/\W/), ...PRODUCT_WORDS];
  const { score, sequence } = estimator.check(password, contextWords);
  if (score >= MIN_SCORE) return;
  const longestMatch = maxBy(sequence, (match) => match.token.length);
  const reason = REASONS_BY_PATTERN[longestMatch?.pattern ?? ''] ?? 'it is short and predictable';
  throw createValidationError(
    'password',
    `This password is easy to guess: ${reason}. Try three or four unrelated words.`,
  );
}
