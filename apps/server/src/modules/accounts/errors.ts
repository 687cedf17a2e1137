import { createFieldError, ProblemError } from '../../infrastructure/http/problem';

/** Refuses a missing, expired or revoked token. */
export function createInvalidTokenError(detail = 'Sign in to continue.'): ProblemError {
  return new ProblemError(401, 'invalid_credentials', detail);
}

/** Refuses the credential in body field `path`. `errors` distinguishes it from a refused token. */
export function createWrongCredentialError(path: string, message: string): ProblemError {
  return createFieldError(401, 'invalid_credentials', { path, message });
}

export function createExpiredLinkError(): ProblemError {
  return new ProblemError(410, 'link_expired', 'This link has expired or was already used.');
}
