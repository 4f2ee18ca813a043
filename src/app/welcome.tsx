export { LanguagePicker as default } from '@/components/welcome/language-picker';
