export { SetPasswordScreen as default } from '@/screens/auth/SetPasswordScreen';
