/** An RFC 9457 problem document. */
export interface Problem {
  status: number;
  code: string;
  detail: string;
  errors?: { path: string; message: string }[];
  /** Extension members, such as `retryAfterSeconds`. */
  [member: string]: unknown;
}

/**
 * A failed API call. `message` is text for the user. Besides the server's codes, `code` is
 * `unreachable`, `timeout` or `cancelled`, each with `status` 0, or `unexpected_response`.
 */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** Validation messages by field path. */
  readonly fieldErrors: Record<string, string>;
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.name = 'ApiError';
    this.status = problem.status;
    this.code = problem.code;
    this.fieldErrors = Object.fromEntries(
      (problem.errors ?? []).map(({ path, message }) => [path, message]),
    );
    this.problem = problem;
  }
}

export function hasErrorCode<Code extends string>(
  error: unknown,
  code: Code,
): error is ApiError & { code: Code } {
  return error instanceof ApiError && error.code === code;
}
