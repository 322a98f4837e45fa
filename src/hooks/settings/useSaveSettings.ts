import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { saveSettings } from '@/stores/settingsStore';
import type { Settings } from '@/stores/storedSettings';
import { showToast } from '@/stores/toastStore';

/** Returns a function that changes settings and reports a failed write in a toast. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { logError } = useServices();

  return function applyChanges(changes) {
    saveSettings(changes).catch((error: unknown) => {
      logError('saveSettings', error);
      showToast({
        message: t('settings.saveFailed'),
        action: { label: t('common.retry'), onPress: () => applyChanges(changes) },
      });
    });
  };
}
