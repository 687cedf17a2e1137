import { ProblemError } from '../../infrastructure/http/problem';
import type { Refusal } from './restrictions';

const STATUS_BY_CODE: Record<string, number> = {
  validation_failed: 400,
  limit_exceeded: 400,
  reauthentication_required: 403,
  email_not_verified: 403,
  not_found: 404,
  registry_unavailable: 503,
};

export function convertRefusalToProblem(
  { code, message }: Refusal,
  members?: ProblemError['members'],
): ProblemError {
  return new ProblemError(STATUS_BY_CODE[code] ?? 409, code, message, members);
}

export function throwIfRefused(refusal: Refusal | undefined): void {
  if (refusal) throw convertRefusalToProblem(refusal);
}
