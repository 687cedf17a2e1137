export { ScreenStack as default } from '@/features/navigation/screen-stack';
