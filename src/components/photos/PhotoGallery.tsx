import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useVisiblePhotos } from '@/hooks/photos/useVisiblePhotos';
import { listPhotoPaths } from '@/lib/exercises/exercisePhotos';
import { radius } from '@/theme/metrics';

import { Row } from '../ui/Row';
import { SectionError } from '../ui/SectionError';
import { Touchable } from '../ui/Touchable';
import { HiddenPhotosBanner } from './HiddenPhotosBanner';
import { StoredPhoto } from './StoredPhoto';

const MAX_HEIGHT = 400;

/** The first photo whole, and the others as thumbnails. Each opens the viewer. */
export function PhotoGallery({ exerciseId }: { exerciseId: string }): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery({
    key: ['exercisePhotos', exerciseId],
    read: (reader) => listPhotoPaths(reader, exerciseId),
  });
  const { visiblePaths, hiddenCount } = useVisiblePhotos(result.data ?? []);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  if (result.isError)
    return <SectionError title={t('photos.title')} onRetry={() => void result.refetch()} />;
  if (visiblePaths.length === 0) return null;

  return (
    <>
      <Row layout="wrap">
        {visiblePaths.map((path, index) => (
          <Touchable
            key={path}
            aria-label={t('photos.label', { position: index + 1, total: visiblePaths.length })}
            onPress={() =>
              router.navigate({ pathname: '/exercise/photos', params: { id: exerciseId, path } })
            }
            style={index === 0 && styles.fullWidth}
          >
            {index === 0 ? (
              <StoredPhoto
                isLarge
                path={path}
                onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                style={[styles.large, { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio }]}
              />
            ) : (
              <StoredPhoto path={path} style={styles.thumbnail} />
            )}
          </Touchable>
        ))}
      </Row>
      <HiddenPhotosBanner count={hiddenCount} />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  large: { width: '100%', alignSelf: 'center', borderRadius: radius.surface },
  thumbnail: { width: 64, height: 64, borderRadius: radius.input },
});
