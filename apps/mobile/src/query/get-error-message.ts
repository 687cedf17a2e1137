/** Returns text for the user. `ApiError` and errors thrown by forms carry such text. */
export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}
