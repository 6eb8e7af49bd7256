export { AppLayout as default } from '@/components/app/AppLayout';
export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

/** Home stays beneath whatever a link opens, so there is always a way back. */
export const unstable_settings = { anchor: '(tabs)' };
