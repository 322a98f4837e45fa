export { MedicineDetailScreen as default } from '@/components/medicines/MedicineDetailScreen';
