export { QuietTimePage as default } from '@/components/quiet-time/quiet-time-page';
