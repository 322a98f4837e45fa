export { CalendarScreen as default } from '@/components/today/CalendarScreen';
