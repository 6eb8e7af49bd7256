export { AppLayout as default } from '@/components/app/AppLayout';

/** Home stays beneath whatever a link opens, so there is always a way back. */
export const unstable_settings = { anchor: '(tabs)' };
