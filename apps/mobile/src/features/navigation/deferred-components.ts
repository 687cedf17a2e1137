// Everything that the Domains list does not need, as one chunk. It must stay the app's only
// dynamic import of its own screens: Expo moves each module that two chunks share, such as zod,
// into the first load.
export { ApiTokensScreen } from '@/features/api-tokens/api-tokens-screen';
export { AuthCodeExportSheet } from '@/features/auth-codes/auth-code-export-sheet';
export { JobScreen } from '@/features/bulk-jobs/job-screen';
export { JobsScreen } from '@/features/bulk-jobs/jobs-screen';
export { BulkUpdateScreen } from '@/features/bulk/bulk-update-screen';
export { CartScreen } from '@/features/cart/cart-screen';
export { CollectionSheet } from '@/features/collections/collection-sheet';
export { CollectionsScreen } from '@/features/collections/collections-screen';
export { ContactsScreen } from '@/features/contacts/contacts-screen';
export { DomainDetailPane } from '@/features/domain-detail/domain-detail-pane';
export { DomainDetailScreen } from '@/features/domain-detail/domain-detail-screen';
export { SavedFiltersSheet } from '@/features/domains/filters/saved-filters-sheet';
export { ListingsScreen } from '@/features/listings/listings-screen';
export { SaleDefaultsScreen } from '@/features/listings/sale-defaults-screen';
export { DigestScreen } from '@/features/notifications/digest-screen';
export { NotificationSettingsScreen } from '@/features/notifications/notification-settings-screen';
export { NotificationsScreen } from '@/features/notifications/notifications-screen';
export { OrderScreen } from '@/features/orders/order-screen';
export { OrdersScreen } from '@/features/orders/orders-screen';
export { PaymentProfilesScreen } from '@/features/payment-profiles/payment-profiles-screen';
export { ReauthenticationForm } from '@/features/proof/reauthentication-form';
export { DevicesScreen } from '@/features/security/devices-screen';
export { SecurityLogScreen } from '@/features/security/security-log-screen';
export { SecurityScreen } from '@/features/security/security-screen';
export { ForgotPasswordScreen } from '@/features/sign-in/forgot-password-screen';
export { ResetPasswordScreen } from '@/features/sign-in/reset-password-screen';
export { SignInScreen } from '@/features/sign-in/sign-in-screen';
export { SignUpScreen } from '@/features/sign-in/sign-up-screen';
export { VerifyEmailScreen } from '@/features/sign-in/verify-email-screen';
export { CreatePushScreen } from '@/features/transfers/pushes/create-push-screen';
export { TransferInScreen } from '@/features/transfers/transfer-in/transfer-in-screen';
export { TransfersScreen } from '@/features/transfers/transfers-screen';
