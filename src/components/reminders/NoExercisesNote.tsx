import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { listExercises } from '@/lib/exercises/exercises';

import { Banner } from '../ui/Banner';

/** Says why an exercise reminder that is on will not arrive. */
export function NoExercisesNote(): ReactNode {
  const { t } = useTranslation();
  const { data: exercises } = useDatabaseQuery({ key: ['reminderExercises'], read: listExercises });
  const hasNoActiveExercise = exercises?.every(({ archived }) => archived);

  return hasNoActiveExercise && <Banner message={t('reminders.noExercises')} />;
}
