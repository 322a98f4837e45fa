import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { useVisiblePhotos } from '@/hooks/photos/useVisiblePhotos';
import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import type { SqlReader } from '@/services/database';

import { Button } from '../ui/Button';
import { RecordLoader } from '../ui/screen/RecordLoader';
import { Screen } from '../ui/screen/Screen';
import { ScreenHeader } from '../ui/screen/ScreenHeader';
import { StepperRow } from '../ui/StepperRow';
import { toggleZoom } from './photoZoom';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  storedPaths: string[];
  initialPath?: string;
}

/** The footer repeats each gesture as a button. */
function PhotoViewer({ storedPaths, initialPath = '' }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { visiblePaths: paths } = useVisiblePhotos(storedPaths);
  const zoom = useSharedValue(1);
  const [selectedPath, setSelectedPath] = useState(initialPath);
  const index = Math.max(0, paths.indexOf(selectedPath));
  const path = paths[index] ?? '';
  const label = t('photos.label', { position: index + 1, total: paths.length });

  function showAdjacentPhoto(step: 1 | -1): void {
    zoom.set(1);
    setSelectedPath(paths[index + step] ?? path);
  }

  return (
    <Screen
      header={<ScreenHeader title={label} exit="close" />}
      footer={
        <StepperRow
          previousLabel={t('photos.previous')}
          nextLabel={t('photos.next')}
          hasPrevious={index > 0}
          hasNext={index < paths.length - 1}
          onStep={showAdjacentPhoto}
        >
          <Button
            variant="text"
            icon="expand-outline"
            label={t('photos.zoom')}
            onPress={() => zoom.set(withTiming(toggleZoom(zoom.get())))}
          />
        </StepperRow>
      }
    >
      <ZoomablePhoto key={path} path={path} label={label} zoom={zoom} onSwipe={showAdjacentPhoto} />
    </Screen>
  );
}

export function PhotoViewerScreen(): ReactNode {
  const { id = '', path } = useLocalSearchParams<{ id?: string; path?: string }>();

  async function readPaths(reader: SqlReader): Promise<string[] | null> {
    const paths = await listPhotoPaths(reader, id);
    return paths.length > 0 ? paths : null;
  }

  return (
    <RecordLoader queryKey={['photoPaths', id]} read={readPaths}>
      {(paths) => <PhotoViewer storedPaths={paths} initialPath={path} />}
    </RecordLoader>
  );
}
