export { redirectSystemPath } from '@/platform/incoming-links';
