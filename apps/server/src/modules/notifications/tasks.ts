import { defineTask } from '../../infrastructure/queue/tasks';

export const deliverNotificationsTask = defineTask<{ userId: string }>('deliver-notifications');

export const sendPushTask = defineTask<{ userId: string; notificationIds: string[] }>('send-push');
