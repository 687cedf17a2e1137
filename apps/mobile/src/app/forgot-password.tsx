export { ForgotPasswordScreen as default } from '@/features/sign-in/forgot-password-screen';
