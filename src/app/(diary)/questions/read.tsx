export { ReadingScreen as default } from '@/components/questions/ReadingScreen';
