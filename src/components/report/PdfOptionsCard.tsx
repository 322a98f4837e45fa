import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveSettings } from '@/hooks/settings/useSaveSettings';
import { useSettingsStore } from '@/stores/settingsStore';

import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';

export function PdfOptionsCard(): ReactNode {
  const { t } = useTranslation();
  const saveSettings = useSaveSettings();
  const includesFeelings = useSettingsStore((settings) => settings.pdfIncludesFeelings);

  return (
    <Surface isList>
      <SwitchRow
        title={t('pdf.includeFeelings')}
        subtitle={t('pdf.includeFeelingsHint')}
        value={includesFeelings}
        onChange={(pdfIncludesFeelings) => saveSettings({ pdfIncludesFeelings })}
      />
    </Surface>
  );
}
