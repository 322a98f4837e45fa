import { useTranslation } from 'react-i18next';

import { saveSettings, type Settings } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

/** Returns a function that changes settings and reports a failed write in a toast. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();

  return function applyChanges(changes) {
    saveSettings(changes).catch(() =>
      showToast({
        message: t('settings.saveFailed'),
        action: { label: t('common.retry'), onPress: () => applyChanges(changes) },
      }),
    );
  };
}
