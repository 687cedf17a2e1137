import type { ApiScope } from '@domain-manager/core/accounts/api-scopes';

export const SCOPE_DESCRIPTIONS: Record<ApiScope, { label: string; description: string }> = {
  read: { label: 'Read', description: 'See names, DNS, orders and inquiries, and search.' },
  domains: {
    label: 'Domain settings',
    description: 'Change auto-renew, groups, notes and costs. Import and lock names.',
  },
  dns: { label: 'DNS', description: 'Edit DNS records and forwarding.' },
  nameservers: { label: 'Nameservers', description: 'Point names at other nameservers.' },
  listings: { label: 'Listings', description: 'List names for sale and change prices.' },
  orders: { label: 'Orders', description: 'Buy and renew names with your saved cards.' },
};
