import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { MEDICINE_LOG } from '@/lib/medicines/medicineLog';
import { getDayQueries, type MedicineDay } from '@/lib/queries/dayQueries';
import { getClockTime, getLocalDate, type LocalDate } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';
import { radius } from '@/theme/metrics';

import { LogChecklist } from '../logs/LogChecklist';
import { LogChecklistRow } from '../logs/LogChecklistRow';
import { HeaderButton } from '../ui/HeaderButton';
import { Icon } from '../ui/Icon';
import { QuerySection } from '../ui/QuerySection';
import type { DaySectionProps } from './daySectionProps';

function MedicineRow({
  item,
  entries,
  latest,
  date,
}: MedicineDay & { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTime } = useLocale();
  const { getDateLabel } = useDateLabels();
  const today = useToday();
  const count = entries.length;
  // An earlier day shows the amount that was then in force.
  const { amount } = (date < today && entries.at(-1)) || item;

  function describeDoses(): string {
    if (!latest) return t('logs.notYet');
    if (count === 0)
      return t('doses.lastRecorded', { date: getDateLabel(getLocalDate(latest.takenAt), 'short') });
    const time = formatTime(getClockTime(latest.takenAt));
    return t(date === today ? 'doses.countToday' : 'doses.count', { count, time });
  }

  return (
    <LogChecklistRow
      kind={MEDICINE_LOG}
      item={item}
      date={date}
      title={[item.name, amount].filter(Boolean).join(' ')}
      details={[describeDoses()]}
    >
      <View
        style={[
          styles.button,
          count > 0
            ? { backgroundColor: colors.secondaryTinted, borderColor: colors.secondary }
            : { borderColor: colors.controlBorder },
        ]}
      >
        <Icon name="add" color="secondary" />
      </View>
    </LogChecklistRow>
  );
}

export function MedicineSection({ date, isLaterDay }: DaySectionProps): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(getDayQueries(date).medicines);
  const title = t('medicines.title');

  return (
    <QuerySection title={title} result={result}>
      {(rows) => (
        <LogChecklist
          title={title}
          accessory={
            <HeaderButton
              label={t('medicines.editList')}
              onPress={() => router.navigate('/medicine/list')}
            />
          }
          rows={rows}
          isLaterDay={isLaterDay}
          invitation={{
            icon: 'bandage-outline',
            subtitle: t('medicines.todayEmpty'),
            onPress: () => router.navigate(rows.length > 0 ? '/medicine/list' : '/medicine/edit'),
          }}
          renderRow={(row) => <MedicineRow {...row} date={date} />}
        />
      )}
    </QuerySection>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.button,
  },
});
