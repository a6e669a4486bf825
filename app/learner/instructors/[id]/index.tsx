export { InstructorScreen as default } from '@/screens/instructor/InstructorScreen';
