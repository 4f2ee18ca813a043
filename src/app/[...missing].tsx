export { MissingPage as default } from '@/components/frame/missing-page';
