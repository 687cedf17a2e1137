export { RootLayout as default } from '@/features/navigation/root-layout';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/crash-screen';
