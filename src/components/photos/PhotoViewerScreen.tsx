import type { ReactNode } from 'react';

import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { PhotoViewer } from './PhotoViewer';

interface PhotoViewerScreenProps {
  exerciseId: string;
  initialPath?: string;
}

export function PhotoViewerScreen({ exerciseId, initialPath }: PhotoViewerScreenProps): ReactNode {
  const read = async (reader: SqlReader): Promise<string[] | null> => {
    const paths = await listPhotoPaths(reader, exerciseId);
    return paths.length > 0 ? paths : null;
  };

  return (
    <RecordLoader queryKey={['photoPaths', exerciseId]} read={read}>
      {(paths) => <PhotoViewer storedPaths={paths} initialPath={initialPath} />}
    </RecordLoader>
  );
}
