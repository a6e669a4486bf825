export { StudentScreen as default } from '@/screens/students/StudentScreen';
