export { MedicineEditorScreen as default } from '@/components/medicines/MedicineEditorScreen';
