import type { ServerModule } from './infrastructure/server-module';
import { accountsModule } from './modules/accounts/module';
import { authCodesModule } from './modules/auth-codes/module';
import { bulkJobsModule } from './modules/bulk-jobs/module';
import { buyerPagesModule } from './modules/buyer-pages/module';
import { contactsModule } from './modules/contacts/module';
import { dnsModule } from './modules/dns/module';
import { domainsModule } from './modules/domains/module';
import { externalDomainsModule } from './modules/external-domains/module';
import { importsModule } from './modules/imports/module';
import { inquiriesModule } from './modules/inquiries/module';
import { listingsModule } from './modules/listings/module';
import { notificationsModule } from './modules/notifications/module';
import { ordersModule } from './modules/orders/module';
import { paymentsModule } from './modules/payments/module';
import { publicPagesModule } from './modules/public-pages/module';
import { renewalsModule } from './modules/renewals/module';
import { reportsModule } from './modules/reports/module';
import { salesModule } from './modules/sales/module';
import { searchModule } from './modules/search/module';
import { tldsModule } from './modules/tlds/module';
import { transfersModule } from './modules/transfers/module';

/** From the lowest layer to the highest; extensions are listed in this order. */
export const serverModules: ServerModule[] = [
  notificationsModule,
  accountsModule,
  tldsModule,
  paymentsModule,
  contactsModule,
  domainsModule,
  dnsModule,
  authCodesModule,
  externalDomainsModule,
  listingsModule,
  searchModule,
  transfersModule,
  inquiriesModule,
  salesModule,
  ordersModule,
  bulkJobsModule,
  renewalsModule,
  publicPagesModule,
  buyerPagesModule,
  importsModule,
  reportsModule,
];
