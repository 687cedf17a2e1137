import type {
  Client,
  ClientPathsWithMethod,
  MaybeOptionalInit,
  MethodResponse,
} from 'openapi-fetch';
import type { paths } from './schema.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The options that the transport reads. All others pass through to openapi-fetch. */
export interface RequestOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal | null;
  timeoutMs?: number;
}

type RequestSender = (
  method: HttpMethod,
  path: string,
  options?: RequestOptions,
) => Promise<unknown>;

type ApiMethod<Method extends HttpMethod> = <
  Path extends ClientPathsWithMethod<Client<paths>, Method>,
  Options extends MaybeOptionalInit<paths[Path], Method>,
>(
  path: Path,
  ...options: undefined extends MaybeOptionalInit<paths[Path], Method>
    ? [(Options & RequestOptions)?]
    : [Options & RequestOptions]
) => Promise<MethodResponse<Client<paths>, Method, Path, Options>>;

/** Each method takes openapi-fetch's options, resolves to the body and rejects with `ApiError`. */
export type Api = { [Method in HttpMethod]: ApiMethod<Method> };

/** Gives `sendRequest` the types of the OpenAPI document. */
export function createApi(sendRequest: RequestSender): Api {
  function bindMethod(method: HttpMethod): unknown {
    return (path: string, options?: RequestOptions) => sendRequest(method, path, options);
  }
  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
  } as Api;
}
