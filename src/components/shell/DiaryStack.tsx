import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useEntitlementUpdates } from '@/hooks/pro/useEntitlementUpdates';
import { useLaunchCleanup } from '@/hooks/shell/useLaunchCleanup';
import { useStackOptions } from '@/hooks/shell/useStackOptions';
import { useVacuum } from '@/hooks/shell/useVacuum';
import { useIsMotionReduced } from '@/hooks/ui/useIsMotionReduced';

import { ReminderEffects } from '../reminders/ReminderEffects';
import { Deferred } from '../ui/Deferred';

/** These are pushed, not presented as native modals, so that dialogs can cover them. */
const SLIDE_UP_ROUTES = [
  'calendar',
  'pain',
  'summary',
  'paywall',
  'exercise/edit',
  'exercise/completion',
  'exercise/photos',
  'medicine/edit',
  'medicine/dose',
  'questions/edit',
  'questions/template',
  'providers/edit',
];

export function DiaryStack(): ReactNode {
  const stackOptions = useStackOptions();
  const isMotionReduced = useIsMotionReduced();
  useEntitlementUpdates();
  useLaunchCleanup();
  useVacuum();

  return (
    <>
      <Stack
        screenOptions={({ route }) => {
          const animation = SLIDE_UP_ROUTES.includes(route.name) ? 'fade_from_bottom' : 'default';
          return { ...stackOptions, animation: isMotionReduced ? 'none' : animation };
        }}
      />
      <Deferred>
        <ReminderEffects />
      </Deferred>
    </>
  );
}
