export interface ApiRequest {
  method: string;
  accessToken?: string;
  /** A Buffer is sent as a file, and any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed if the response is JSON, and text otherwise. */
  body: Body;
}

/** The HTTP client of tests and benchmarks. It follows no redirect and accepts every status. */
export async function sendApiRequest<Body>(
  url: URL,
  { method, accessToken, body, headers }: ApiRequest,
): Promise<ApiResponse<Body>> {
  const isFile = Buffer.isBuffer(body);
  const response = await fetch(url, {
    method,
    redirect: 'manual',
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && {
        'content-type': isFile ? 'application/octet-stream' : 'application/json',
      }),
      ...headers,
    },
    body: isFile ? new Uint8Array(body) : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = /[/+]json/.test(response.headers.get('content-type') ?? '');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson && text ? JSON.parse(text) : text,
  };
}
