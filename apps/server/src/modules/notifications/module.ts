import type { ServerModule } from '../../infrastructure/server-module';
import { deleteOldNotifications } from './delete-old-notifications';
import { deliverNotifications, enqueueDueDeliveries } from './deliver-notifications';
import { registerNotificationRoutes } from './notification-routes';
import { registerPreferenceRoutes } from './preference-routes';
import { checkPushReceipts, sendPush } from './send-push';
import { deliverNotificationsTask, sendPushTask } from './tasks';

export const notificationsModule: ServerModule = {
  routes: [registerNotificationRoutes, registerPreferenceRoutes],
  tasks: [
    deliverNotificationsTask.createHandler(deliverNotifications),
    sendPushTask.createHandler(sendPush),
  ],
  schedules: [
    { name: 'enqueue-due-notifications', cron: '* * * * *', run: enqueueDueDeliveries },
    { name: 'check-push-receipts', cron: '*/15 * * * *', run: checkPushReceipts },
    { name: 'delete-old-notifications', cron: '40 3 * * *', run: deleteOldNotifications },
  ],
};
