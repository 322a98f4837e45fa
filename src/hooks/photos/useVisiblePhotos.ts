import { getPhotoLimit } from '@/lib/pro/limits';
import { useIsPro } from '@/stores/settingsStore';

interface VisiblePhotos {
  limit: number;
  visiblePaths: string[];
  /** The photos over the limit, which a refund hides but keeps. */
  hiddenCount: number;
}

export function useVisiblePhotos(paths: string[]): VisiblePhotos {
  const limit = getPhotoLimit(useIsPro());
  const visiblePaths = paths.slice(0, limit);
  return { limit, visiblePaths, hiddenCount: paths.length - visiblePaths.length };
}
