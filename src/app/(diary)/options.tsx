export { CustomOptionsScreen as default } from '@/components/pain/CustomOptionsScreen';
