export { PhotoViewerScreen as default } from '@/components/photos/PhotoViewerScreen';
