/** Resolves to the body of a test client's request, and rejects unless it succeeded. */
export async function readBody(request) {
  const { status, body } = await request;
  if (status >= 300) throw new Error(`Expected status 2xx, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
