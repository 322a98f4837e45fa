import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { LogItem } from '@/lib/logs/logKind';
import { joinDetails } from '@/lib/text/joinDetails';

import { ThemedText } from '../ui/ThemedText';

export function LogItemHeading({
  item,
  detail,
}: {
  item: LogItem;
  detail: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const subtitle = joinDetails(t, [item.archived && t('logs.archived'), detail]);

  return (
    <View>
      <ThemedText accessibilityRole="header" variant={isLargeText ? 'heading' : 'headline'}>
        {item.name}
      </ThemedText>
      {subtitle !== '' && <ThemedText color="textMuted">{subtitle}</ThemedText>}
    </View>
  );
}
