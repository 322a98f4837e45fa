import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoViewerScreen } from '@/components/photos/PhotoViewerScreen';

export default function PhotosRoute(): ReactNode {
  const { id = '', path } = useLocalSearchParams<{ id?: string; path?: string }>();
  return <PhotoViewerScreen exerciseId={id} initialPath={path} />;
}
