export { IndexRedirect as default } from '@/navigation/IndexRedirect';
