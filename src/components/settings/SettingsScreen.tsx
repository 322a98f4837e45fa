import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openDialog } from '@/stores/dialogStore';

import { DividedList } from '../ui/DividedList';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { TabHeader } from '../ui/screen/TabHeader';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { DeleteAllDialog } from './DeleteAllDialog';
import { DisplaySettings } from './DisplaySettings';
import { ProSettings } from './ProSettings';

const LINKS = [
  { titleKey: 'help.title', icon: 'play-circle-outline', href: '/help' },
  { titleKey: 'settings.medicalNotice', icon: 'medkit-outline', href: '/notice?type=medical' },
  { titleKey: 'settings.storageNotice', icon: 'lock-closed-outline', href: '/notice?type=storage' },
  { titleKey: 'privacy.title', icon: 'shield-checkmark-outline', href: '/privacy' },
  { titleKey: 'settings.licences', icon: 'document-text-outline', href: '/licences' },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollContent>
        <TabHeader title={t('settings.title')} />
        <DisplaySettings />
        <ProSettings />
        <Surface isList title={t('settings.about')}>
          <DividedList>
            {LINKS.map(({ titleKey, icon, href }) => (
              <ListRow
                key={href}
                icon={icon}
                title={t(titleKey)}
                onPress={() => router.navigate(href)}
              />
            ))}
          </DividedList>
        </Surface>
        <Surface isList>
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('deleteAll.title')}
            subtitle={t('deleteAll.subtitle')}
            onPress={() => openDialog(<DeleteAllDialog />)}
          />
        </Surface>
        <ThemedText variant="caption" color="textMuted" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </ThemedText>
      </ScrollContent>
    </Screen>
  );
}
