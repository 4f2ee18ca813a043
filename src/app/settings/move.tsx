export { MovePage as default } from '@/components/move/move-page';
