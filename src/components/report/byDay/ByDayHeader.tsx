import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';

import { Row } from '../../ui/Row';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';
import type { DaySelection } from '../charts/createDaySelection';
import { DayAxis } from '../charts/DayAxis';
import { DaySelector } from '../charts/DaySelector';
import { DayLink } from '../DayLink';

/** The top of By day's card, which stays in view: the selected day and the date axis. */
export function ByDayHeader({ selection }: { selection: DaySelection }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { date } = selection.day;
  const title = useLocale().formatDate(date, 'medium');

  return (
    <View style={{ backgroundColor: colors.background }}>
      <Surface isList style={styles.surface}>
        <DayLink date={date} label={`${title}, ${t('report.openDay')}`}>
          <Row layout="spread" style={isLargeText && styles.stacked}>
            <ThemedText variant="bodyStrong" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
              {title}
            </ThemedText>
            <ThemedText
              variant="secondaryStrong"
              color="primary"
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {t('report.openDay')}
            </ThemedText>
          </Row>
        </DayLink>
        <DaySelector label={t('report.selectedDay')} selection={selection}>
          <DayAxis selection={selection} />
        </DaySelector>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { paddingVertical: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
});
