export const CASH_FLOW_KINDS = [
  'purchase',
  'installment',
  'refund',
  'chargeback',
  'appeal',
  'renew',
  'restore',
  'transfer',
] as const;

export const CASH_FLOW_LABELS: Record<(typeof CASH_FLOW_KINDS)[number], string> = {
  purchase: 'Purchase',
  installment: 'Lease payment',
  refund: 'Refund',
  chargeback: 'Reversed by the bank',
  appeal: 'Reinstated by the bank',
  renew: 'Renewal',
  restore: 'Restore',
  transfer: 'Transfer',
};
