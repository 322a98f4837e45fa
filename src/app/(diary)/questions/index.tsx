export { QuestionsScreen as default } from '@/components/questions/QuestionsScreen';
