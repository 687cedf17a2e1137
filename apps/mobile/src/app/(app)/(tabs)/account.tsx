export { AccountScreen as default } from '@/features/navigation/account-screen';
