/** Every API token has `read`. */
export const API_SCOPES = ['read', 'domains', 'dns', 'nameservers', 'listings', 'orders'] as const;

export type ApiScope = (typeof API_SCOPES)[number];
