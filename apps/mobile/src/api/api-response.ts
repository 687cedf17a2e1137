import type { Client, ClientPathsWithMethod, MethodResponse } from 'openapi-fetch';
import type { HttpMethod } from './create-api';
import type { paths } from './schema.generated';

/** The success body of a route, such as `ApiResponse<'get', '/v1/domains/{name}'>`. */
export type ApiResponse<
  Method extends HttpMethod,
  Path extends ClientPathsWithMethod<Client<paths>, Method>,
> = MethodResponse<Client<paths>, Method, Path>;
