export { CodeScreen as default } from '@/screens/auth/CodeScreen';
