export { HowReadsWork as default } from '@/components/settings/HowReadsWork';
