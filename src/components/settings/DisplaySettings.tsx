import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { openDialog } from '@/stores/dialogStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { OptionsDialog, type OptionsDialogProps } from '../ui/dialog/OptionsDialog';
import { Divider } from '../ui/Divider';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';

function ChoiceRow<Value>({
  icon,
  ...dialogProps
}: OptionsDialogProps<Value> & { icon: IconName; value: Value }): ReactNode {
  return (
    <ListRow
      icon={icon}
      title={dialogProps.title}
      subtitle={dialogProps.getLabel(dialogProps.value)}
      onPress={() => openDialog(<OptionsDialog {...dialogProps} />)}
    />
  );
}

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const saveSettings = useSaveSettings();

  return (
    <Surface isList title={t('settings.display')}>
      <ChoiceRow
        icon="language-outline"
        title={t('settings.language')}
        options={['system', 'ja', 'en'] as const}
        getLabel={(option) => t(`settings.languages.${option}`)}
        value={settings.language}
        onSelect={(language) => saveSettings({ language })}
      />
      <Divider />
      <ChoiceRow
        icon="contrast-outline"
        title={t('settings.theme')}
        options={['system', 'light', 'dark'] as const}
        getLabel={(option) => t(`settings.themes.${option}`)}
        value={settings.theme}
        onSelect={(theme) => saveSettings({ theme })}
      />
    </Surface>
  );
}
