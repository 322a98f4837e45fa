import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { REMINDER_OFFER_QUERY } from '@/lib/queries/sharedQueries';
import { useSettingsStore } from '@/stores/settingsStore';

import { Banner } from '../ui/Banner';

function OpenOffer(): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const { data: isDue } = useDatabaseQuery(REMINDER_OFFER_QUERY);
  if (!isDue) return null;

  function closeOffer(): void {
    saveSettings({ reminderOfferClosed: true });
  }

  function acceptOffer(): void {
    router.navigate('/reminders');
    closeOffer();
  }

  return (
    <Banner
      message={t('reminders.offer')}
      action={{ label: t('reminders.offerAction'), onPress: acceptOffer }}
      onDismiss={closeOffer}
    />
  );
}

/** Offers reminders from the third day with a record. Once closed, it reads nothing. */
export function ReminderOffer(): ReactNode {
  const isClosed = useSettingsStore((settings) => settings.reminderOfferClosed);
  return isClosed ? null : <OpenOffer />;
}
