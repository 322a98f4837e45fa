import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { showToast, withdrawUndo } from '@/stores/toastStore';
import { guardLastTouch } from '@/stores/touchGuardStore';
import { radius, spacing } from '@/theme/metrics';

import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { StoredPhoto } from './StoredPhoto';

interface EditablePhotoProps {
  path: string;
  paths: string[];
  /** Omitted when the list is read-only. */
  onChange?: (paths: string[]) => void;
}

export function EditablePhoto({ path, paths, onChange }: EditablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const index = paths.indexOf(path);
  const position = index + 1;
  const otherPaths = paths.filter((other) => other !== path);

  function replacePaths(nextPaths: string[]): void {
    guardLastTouch();
    withdrawUndo();
    onChange?.(nextPaths);
  }

  function movePhoto(newIndex: number): void {
    replacePaths([...otherPaths.slice(0, newIndex), path, ...otherPaths.slice(newIndex)]);
  }

  function removePhoto(): void {
    replacePaths(otherPaths);
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    showToast({
      message: t('photos.removed'),
      action: { label: t('common.undo'), onPress: () => replacePaths(paths), isUndo: true },
    });
  }

  return (
    <Row style={styles.row}>
      <View
        accessible
        accessibilityRole="image"
        aria-label={t('photos.label', { position, total: paths.length })}
        style={styles.preview}
      >
        <StoredPhoto path={path} style={styles.photo} />
      </View>
      {onChange && paths.length > 1 && (
        <>
          <IconButton
            isOutlined
            icon="arrow-up"
            label={t('photos.moveEarlier', { position })}
            disabled={index === 0}
            onPress={() => movePhoto(index - 1)}
          />
          <IconButton
            isOutlined
            icon="arrow-down"
            label={t('photos.moveLater', { position })}
            disabled={position === paths.length}
            onPress={() => movePhoto(index + 1)}
          />
        </>
      )}
      {onChange && (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('photos.remove', { position })}
          onPress={removePhoto}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  preview: { flex: 1 },
  photo: { maxWidth: 128, height: 88, borderRadius: radius.input },
});
