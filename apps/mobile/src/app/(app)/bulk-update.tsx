export { BulkUpdateScreen as default } from '@/features/bulk/bulk-update-screen';
