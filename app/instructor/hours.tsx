export { WeeklyHoursScreen as default } from '@/screens/setup/hours/WeeklyHoursScreen';
