export { SaleDefaultsScreen as default } from '@/features/listings/sale-defaults-screen';
