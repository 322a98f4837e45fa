import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { ReminderKind } from '@/services/reminders';
import { spacing } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';

const ICONS = {
  pain: 'pulse-outline',
  summary: 'moon-outline',
  exercises: 'body-outline',
} as const;

interface ReminderCardProps extends PropsWithChildren {
  kind: ReminderKind;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

export function ReminderCard({ kind, isOn, onToggle, children }: ReminderCardProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Surface isList>
      <Row>
        {!isLargeText && <Icon name={ICONS[kind]} color="primary" />}
        <View style={styles.switchRow}>
          <SwitchRow
            title={t(`reminders.kinds.${kind}.title`)}
            subtitle={t(`reminders.kinds.${kind}.subtitle`)}
            value={isOn}
            onChange={onToggle}
          />
        </View>
      </Row>
      {Children.toArray(children).length > 0 && <View style={styles.details}>{children}</View>}
    </Surface>
  );
}

const styles = StyleSheet.create({
  switchRow: { flex: 1 },
  details: { gap: spacing.md, paddingBottom: spacing.md },
});
