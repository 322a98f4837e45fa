import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDateLabels } from '@/hooks/time/useDateLabels';
import type { ExerciseCompletion } from '@/lib/exercises/completions';

import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';

export function CompletionListItem({ completion }: { completion: ExerciseCompletion }): ReactNode {
  const { getTimestampLabel } = useDateLabels();

  return (
    <Surface isList>
      <ListRow
        icon="checkmark-circle-outline"
        title={getTimestampLabel(completion.completedAt)}
        subtitle={completion.note ?? undefined}
        onPress={() =>
          router.navigate({ pathname: '/exercise/completion', params: { id: completion.id } })
        }
      />
    </Surface>
  );
}
