import 'expo-router/entry';
import { restoreSession } from '@/api/session';
import { deviceServices } from '@/platform/device-services';

restoreSession(deviceServices).catch(deviceServices.monitoring.captureError);
