export { HoursStep as default } from '@/screens/setup/steps/HoursStep';
