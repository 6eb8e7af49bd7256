export { ShortcutGuide as default } from '@/components/glance/ShortcutGuide';
