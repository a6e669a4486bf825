export { OwnReviewsScreen as default } from '@/screens/instructor/OwnReviewsScreen';
