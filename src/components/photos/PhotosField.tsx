import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import type { PhotoPicking } from '@/hooks/photos/usePhotoPicking';
import { useVisiblePhotos } from '@/hooks/photos/useVisiblePhotos';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import type { FieldProps } from '../ui/form/FormField';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { EditablePhoto } from './EditablePhoto';
import { HiddenPhotosBanner } from './HiddenPhotosBanner';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

interface PhotosFieldProps extends FieldProps<string[]> {
  picking: PhotoPicking;
}

export function PhotosField({ value: paths, onChange, picking }: PhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const { limit, visiblePaths, hiddenCount } = useVisiblePhotos(paths);
  const { errorCode, isPicking, addPhotos } = picking;
  const isLimitLifted = errorCode === 'limit' && paths.length < limit;
  const isPermissionDenied = errorCode === 'camera' || errorCode === 'library';

  return (
    <Surface
      title={t('photos.title')}
      accessory={
        <ThemedText variant="secondary" color="textMuted">
          {t('photos.count', { used: visiblePaths.length, limit })}
        </ThemedText>
      }
    >
      <Row layout="wrap">
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="outlined"
            icon={icon}
            label={t(`photos.${source}`)}
            isBusy={isPicking}
            onPress={() => addPhotos(source)}
            style={styles.button}
          />
        ))}
      </Row>
      {errorCode && !isLimitLifted && (
        <Banner
          type="error"
          message={t(`photos.errors.${errorCode}`, { count: limit })}
          onDismiss={picking.clearError}
          action={
            isPermissionDenied
              ? { label: t('photos.openSettings'), onPress: () => Linking.openSettings() }
              : undefined
          }
        />
      )}
      {visiblePaths.map((path) => (
        // While photos are hidden the list is read-only: a removal would expose the next one.
        <EditablePhoto
          key={path}
          path={path}
          paths={visiblePaths}
          onChange={hiddenCount === 0 ? onChange : undefined}
        />
      ))}
      <HiddenPhotosBanner count={hiddenCount} />
    </Surface>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
