import 'expo-router/entry';
import { deviceServices } from '@/platform/device-services';

export const { captureError } = deviceServices.monitoring;
