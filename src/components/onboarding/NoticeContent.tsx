import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { spacing } from '@/theme/metrics';

import { IconBadge } from '../ui/IconBadge';
import { IconList } from '../ui/IconList';
import { ThemedText } from '../ui/ThemedText';

const NOTICE_ICONS = {
  medical: {
    title: 'book-outline',
    first: 'create-outline',
    second: 'hand-left-outline',
    third: 'medkit-outline',
  },
  storage: {
    title: 'phone-portrait-outline',
    first: 'cloud-offline-outline',
    second: 'trash-outline',
    third: 'document-text-outline',
  },
} as const;

export type NoticeType = keyof typeof NOTICE_ICONS;

export function NoticeContent({ type }: { type: NoticeType }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const icons = NOTICE_ICONS[type];

  return (
    <View style={styles.content}>
      <View style={styles.heading}>
        {!isLargeText && <IconBadge icon={icons.title} tone="primary" size={88} />}
        <ThemedText
          accessibilityRole="header"
          variant={isLargeText ? 'heading' : 'title'}
          align="center"
        >
          {t(`notices.${type}.title`)}
        </ThemedText>
      </View>
      <IconList
        items={(['first', 'second', 'third'] as const).map((key) => ({
          icon: icons[key],
          text: t(`notices.${type}.${key}`),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.lg },
});
