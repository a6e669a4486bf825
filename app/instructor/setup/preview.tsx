export { PreviewScreen as default } from '@/screens/setup/preview/PreviewScreen';
