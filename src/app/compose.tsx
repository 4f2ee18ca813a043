export { ComposePage as default } from '@/components/compose/compose-page';
