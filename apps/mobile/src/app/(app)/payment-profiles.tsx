export { PaymentProfilesScreen as default } from '@/features/payment-profiles/payment-profiles-screen';
