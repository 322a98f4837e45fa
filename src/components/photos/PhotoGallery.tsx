import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useVisiblePhotos } from '@/hooks/photos/useVisiblePhotos';
import { radius } from '@/theme/metrics';

import { Banner } from '../ui/Banner';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { StoredPhoto } from './StoredPhoto';

interface PhotoGalleryProps {
  exerciseId: string;
  paths: string[];
}

/** The first photo at full width and the others as thumbnails. Each opens the viewer. */
export function PhotoGallery({ exerciseId, paths }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const { visiblePaths, hiddenCount } = useVisiblePhotos(paths);
  if (paths.length === 0) return null;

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
            <StoredPhoto path={path} style={index === 0 ? styles.large : styles.thumbnail} />
          </Touchable>
        ))}
      </Row>
      {hiddenCount > 0 && <Banner message={t('photos.hidden', { count: hiddenCount })} />}
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  large: { height: 220, borderRadius: radius.surface },
  thumbnail: { width: 64, height: 64, borderRadius: radius.input },
});
