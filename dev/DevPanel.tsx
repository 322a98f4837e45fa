import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevControls } from './devControls';
import { OUTCOME_OPTIONS, type Outcomes } from './fakes/outcomes';
import { SAMPLE_SIZES } from './sampleData/writeSampleData';

interface PanelRow {
  title: string;
  actions: { label: string; isSelected?: boolean; run: () => unknown }[];
}

function listRows({ outcomes, reminders, loadSampleData, setOwnership }: DevControls): PanelRow[] {
  return [
    ...(['en', 'ja'] as const).map((language) => ({
      title: `Replace all records with sample data (${language})`,
      actions: Object.entries(SAMPLE_SIZES).map(([label, size]) => ({
        label,
        run: () => loadSampleData({ ...size, language }),
      })),
    })),
    {
      title: 'Store account',
      actions: [
        { label: 'complete payment', run: () => setOwnership(true) },
        { label: 'refund', run: () => setOwnership(false) },
      ],
    },
    ...Object.entries(OUTCOME_OPTIONS).map(([name, options]) => ({
      title: name,
      actions: options.map((option) => ({
        label: option,
        isSelected: outcomes[name as keyof Outcomes] === option,
        run: () => Object.assign(outcomes, { [name]: option }),
      })),
    })),
    {
      title: 'Scheduled reminders: press one to fire and tap it',
      actions: (reminders.getSchedule()?.reminders ?? []).map((reminder) => ({
        label: `${reminder.kind} ${reminder.date ?? 'daily'} ${reminder.time}`,
        run: () => reminders.tapReminder(reminder),
      })),
    },
  ];
}

export function DevPanel({
  controls,
  children,
}: PropsWithChildren<{ controls: DevControls }>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [status, setStatus] = useState('');

  async function runAction({ label, run }: PanelRow['actions'][number]): Promise<void> {
    setStatus(`${label}…`);
    try {
      await run();
      setStatus(`${label}: done`);
    } catch (error) {
      setStatus(`${label}: ${String(error)}`);
    }
  }

  return (
    <View style={styles.root}>
      {children}
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Text style={styles.text}>{status}</Text>
          {listRows(controls).map(({ title, actions }) => (
            <View key={title} style={styles.row}>
              <Text style={[styles.text, styles.title]}>{title}</Text>
              {actions.map((action) => (
                <Pressable
                  key={action.label}
                  accessibilityRole="button"
                  onPress={() => runAction(action)}
                  style={[styles.action, action.isSelected && styles.selected]}
                >
                  <Text style={styles.text}>{action.label}</Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      <Pressable
        testID="dev-panel-handle"
        accessibilityRole="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.text}>{isOpen ? '‹' : '›'}</Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    paddingVertical: 16,
    paddingHorizontal: 5,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#555',
  },
  panel: { position: 'absolute', inset: 0, backgroundColor: '#222' },
  content: { gap: 12, paddingHorizontal: 24, paddingVertical: 56 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', fontWeight: '700' },
  action: { padding: 12, borderRadius: 8, backgroundColor: '#444' },
  selected: { backgroundColor: '#35597A' },
  text: { color: '#FFF' },
});
