export { SignUpScreen as default } from '@/features/sign-in/sign-up-screen';
