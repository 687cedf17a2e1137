import type { ServerModule } from '../../infrastructure/server-module';
import { delistingHooks } from '../listings/write-listings';
import { registerInquiryBatchRoutes } from './batch-routes';
import { expireDueLinks, withdrawProposals } from './expire-inquiries';
import { startSmtpListener } from './inbound-mail/start-smtp-listener';
import { registerInquiryRoutes } from './inquiry-routes';
import { registerSavedReplyRoutes } from './saved-reply-routes';
import { inboundMailSettings, marketSettings } from './settings';

export const inquiriesModule: ServerModule = {
  settings: [marketSettings, inboundMailSettings],
  routes: [registerInquiryRoutes, registerInquiryBatchRoutes, registerSavedReplyRoutes],
  schedules: [{ name: 'expire-checkout-links', cron: '* * * * *', run: expireDueLinks }],
  extensions: [delistingHooks.provide(withdrawProposals)],
  start: startSmtpListener,
};
