import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { getIncidentTitle, isFall, listIncidents } from '@/lib/report/falls';
import type { ReportDay } from '@/lib/report/report';
import { guardLastTouch } from '@/stores/touchGuardStore';
import { spacing } from '@/theme/metrics';

import { Button } from '../../ui/Button';
import { DividedList } from '../../ui/DividedList';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';
import { DayLink } from '../DayLink';

const INCIDENT_LIMIT = 4;

/** Shows every fall at once. Difficulties beyond `INCIDENT_LIMIT` rows open on request. */
export function IncidentsCard({ days }: { days: ReportDay[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useLocale();
  const noteSeparator = useIsLargeText() ? '\n' : '  ';
  const [isExpanded, setIsExpanded] = useState(false);
  const incidents = listIncidents(days);
  const shownIncidents = incidents.filter(
    (incident, index) => isExpanded || index < INCIDENT_LIMIT || isFall(incident),
  );
  const hiddenCount = incidents.length - shownIncidents.length;
  const title = t('report.incidentsTitle');
  if (incidents.length === 0) return <Surface title={title} subtitle={t('report.noIncidents')} />;

  function showAll(): void {
    guardLastTouch();
    setIsExpanded(true);
  }

  return (
    <Surface isList title={title}>
      <DividedList>
        {shownIncidents.map((incident) => {
          const heading = getIncidentTitle(t, formatter, incident);
          const label = [heading, incident.note].filter(Boolean).join(', ');
          return (
            <DayLink key={heading} date={incident.date} label={label}>
              <ThemedText numberOfLines={5} style={styles.text}>
                <ThemedText variant="bodyStrong">{heading}</ThemedText>
                {incident.note !== null && <ThemedText>{noteSeparator + incident.note}</ThemedText>}
              </ThemedText>
            </DayLink>
          );
        })}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t('report.showMore', { count: hiddenCount })}
            onPress={showAll}
          />
        )}
      </DividedList>
    </Surface>
  );
}

const styles = StyleSheet.create({ text: { marginVertical: spacing.xs } });
