export { DigestScreen as default } from '@/features/notifications/digest-screen';
