export { DocumentsStep as default } from '@/screens/setup/steps/DocumentsStep';
