import { type ReactNode, useCallback } from 'react';

import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import type { SqlReader } from '@/services/database';

import { RecordLoader } from '../ui/screen/RecordLoader';
import { PhotoViewer } from './PhotoViewer';

interface PhotoViewerScreenProps {
  exerciseId: string;
  initialPath?: string;
}

export function PhotoViewerScreen({ exerciseId, initialPath }: PhotoViewerScreenProps): ReactNode {
  const query = useCallback(
    async (reader: SqlReader) => {
      const paths = await listPhotoPaths(reader, exerciseId);
      return paths.length > 0 ? paths : null;
    },
    [exerciseId],
  );

  return (
    <RecordLoader query={query}>
      {(paths) => <PhotoViewer storedPaths={paths} initialPath={initialPath} />}
    </RecordLoader>
  );
}
