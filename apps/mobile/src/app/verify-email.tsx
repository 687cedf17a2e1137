export { VerifyEmailScreen as default } from '@/features/sign-in/verify-email-screen';
