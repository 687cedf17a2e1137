export interface FieldError {
  /** Dot-separated, such as `nameservers.1`. */
  path: string;
  message: string;
}

/** Becomes an RFC 9457 problem document. `detail` is shown to the user, so it uses their words. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly detail: string,
    /** Extra members of the document. `retryAfterSeconds` also sets the Retry-After header. */
    readonly members: {
      errors?: FieldError[];
      retryAfterSeconds?: number;
      [name: string]: unknown;
    } = {},
  ) {
    super(detail);
  }
}

/** Also the answer for another user's resource. `resourceName` is a noun such as "domain". */
export function createNotFoundError(resourceName: string): ProblemError {
  return new ProblemError(404, 'not_found', `We couldn't find this ${resourceName}.`);
}

/** A refusal that a form shows beside the field at `path`. */
export function createFieldError(
  status: number,
  code: string,
  { path, message }: FieldError,
): ProblemError {
  return new ProblemError(status, code, message, { errors: [{ path, message }] });
}

export function createValidationError(path: string, message: string): ProblemError {
  return createFieldError(400, 'validation_failed', { path, message });
}

export function createLimitError(detail: string): ProblemError {
  return new ProblemError(400, 'limit_exceeded', detail);
}
