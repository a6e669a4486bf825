export { RateLessonScreen as default } from '@/screens/students/rating/RateLessonScreen';
