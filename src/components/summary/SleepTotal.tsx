import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { LiveText } from '../ui/LiveText';
import { Row } from '../ui/Row';
import { ThemedText } from '../ui/ThemedText';

export function SleepTotal({ minutes }: { minutes: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();

  return (
    <Row layout="spread" style={styles.row}>
      <ThemedText color="textMuted">{t('summary.duration')}</ThemedText>
      <LiveText
        variant={minutes === null ? 'body' : 'heading'}
        color={minutes === null ? 'textMuted' : 'text'}
      >
        {minutes === null ? t('common.notRecorded') : formatDuration(minutes)}
      </LiveText>
    </Row>
  );
}

// As high as the "Last time" button that it replaces, so that the scales below do not move.
const styles = StyleSheet.create({ row: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' } });
