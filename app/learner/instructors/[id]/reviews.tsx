export { ReviewsScreen as default } from '@/screens/instructor/ReviewsScreen';
