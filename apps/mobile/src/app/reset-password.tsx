export { ResetPasswordScreen as default } from '@/features/sign-in/reset-password-screen';
