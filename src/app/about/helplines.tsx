export { HelplinesPage as default } from '@/components/care/helplines-page';
