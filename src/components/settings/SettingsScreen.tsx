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

const DIARY_LINKS = [
  { titleKey: 'reminders.title', icon: 'notifications-outline', href: '/reminders' },
  { titleKey: 'medicines.title', icon: 'bandage-outline', href: '/medicine/list' },
  { titleKey: 'options.title', icon: 'pricetags-outline', href: '/options' },
] as const;

const ABOUT_LINKS = [
  { titleKey: 'help.title', icon: 'play-circle-outline', href: '/help' },
  { titleKey: 'settings.medicalNotice', icon: 'medkit-outline', href: '/notice?type=medical' },
  { titleKey: 'settings.storageNotice', icon: 'lock-closed-outline', href: '/notice?type=storage' },
  { titleKey: 'privacy.title', icon: 'shield-checkmark-outline', href: '/privacy' },
  { titleKey: 'settings.licences', icon: 'document-text-outline', href: '/licences' },
] as const;

interface LinkGroupProps {
  title: string;
  links: typeof DIARY_LINKS | typeof ABOUT_LINKS;
}

function LinkGroup({ title, links }: LinkGroupProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Surface isList title={title}>
      <DividedList>
        {links.map(({ titleKey, icon, href }) => (
          <ListRow
            key={href}
            icon={icon}
            title={t(titleKey)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </DividedList>
    </Surface>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollContent>
        <TabHeader title={t('settings.title')} />
        <LinkGroup title={t('settings.diary')} links={DIARY_LINKS} />
        <DisplaySettings />
        <ProSettings />
        <LinkGroup title={t('settings.about')} links={ABOUT_LINKS} />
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
