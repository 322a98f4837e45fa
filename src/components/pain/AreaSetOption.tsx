import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { describeBodyAreas, groupBodyAreas } from '@/lib/pain/bodyAreaLabels';
import type { BodyArea } from '@/lib/pain/bodyRegions';
import { radius, spacing } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';
import { BodyThumbnail } from './BodyThumbnail';

interface AreaSetOptionProps {
  layout: 'card' | 'row';
  areas: BodyArea[];
  sensationLabels: string[];
  isChosen: boolean;
  onPress: () => void;
}

export function AreaSetOption({
  layout,
  areas,
  sensationLabels,
  isChosen,
  onPress,
}: AreaSetOptionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const title = describeBodyAreas(t, areas);
  const subtitle = sensationLabels.join(t('common.listSeparator'));
  const controlProps = {
    accessibilityRole: 'checkbox',
    'aria-checked': isChosen,
    'aria-label': [t('pain.sameAsBefore'), title, subtitle].filter(Boolean).join(', '),
    onPress,
  } as const;
  const checkmark = <Icon name="checkmark-circle" color="primary" />;

  if (layout === 'row') {
    return (
      <ListRow
        {...controlProps}
        leading={<BodyThumbnail areas={areas} />}
        title={title}
        subtitle={subtitle}
        trailing={isChosen ? checkmark : <Icon name="ellipse-outline" color="controlBorder" />}
      />
    );
  }
  return (
    <Touchable
      {...controlProps}
      style={[
        styles.card,
        { borderColor: isChosen ? colors.primary : colors.controlBorder },
        isChosen && [
          styles.chosen,
          { backgroundColor: colors.surfaceTinted, outlineColor: colors.primary },
        ],
      ]}
    >
      <BodyThumbnail areas={areas} height={66} />
      {/* One label a line, because a card is too narrow to wrap Japanese between words. */}
      <ThemedText variant="captionStrong" align="center" numberOfLines={3}>
        {groupBodyAreas(t, areas)
          .map(({ label }) => label)
          .join('\n')}
      </ThemedText>
      {subtitle !== '' && (
        <ThemedText variant="caption" color="textMuted" align="center" numberOfLines={2}>
          {sensationLabels.join('\n')}
        </ThemedText>
      )}
      {isChosen && <View style={styles.checkmark}>{checkmark}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  chosen: { outlineWidth: 1, outlineStyle: 'solid' },
  checkmark: { position: 'absolute', top: 1, right: 1 },
});
