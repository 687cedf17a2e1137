import type { RouteOptions } from 'fastify';

/** Adds the route's `apiScopes` to its OpenAPI operation, as text and as `x-api-scopes`. */
export function describeApiScopes(route: RouteOptions): void {
  if (route.config?.public) return;
  const scopes = route.config?.apiScopes ?? [];
  const note =
    scopes.length > 0
      ? `API token scope: ${scopes.map((scope) => `\`${scope}\``).join(' or ')}.`
      : 'Not available to API tokens.';
  const description = [route.schema?.description, note].filter(Boolean).join('\n\n');
  const annotations = { description, 'x-api-scopes': scopes };
  route.schema = { ...route.schema, ...annotations };
}
