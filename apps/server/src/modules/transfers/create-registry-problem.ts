import { ProblemError } from '../../infrastructure/http/problem';
import type { RegistryFailure } from '../../interfaces/registry';
import { isTransientFailure } from '../domains/registry-results';

export function createRegistryProblem(failure: RegistryFailure): ProblemError {
  return isTransientFailure(failure)
    ? new ProblemError(
        503,
        'registry_unavailable',
        "The registry didn't answer. Check the transfer's status, then try again.",
      )
    : new ProblemError(409, failure.error.code, failure.error.message);
}
