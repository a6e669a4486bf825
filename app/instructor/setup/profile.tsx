export { ProfileStep as default } from '@/screens/setup/steps/ProfileStep';
