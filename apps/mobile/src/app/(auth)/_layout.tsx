export { SignedOutLayout as default } from '@/features/navigation/signed-out-layout';
