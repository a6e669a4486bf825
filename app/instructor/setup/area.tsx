export { AreaStep as default } from '@/screens/setup/steps/AreaStep';
