import { type Href, router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPro } from '@/stores/settingsStore';

import { ListRow } from '../ui/ListRow';

/** A link to a guarded route, marked "Pro" until Pro is unlocked. */
export function ProLinkRow({
  href,
  ...rowProps
}: ComponentProps<typeof ListRow> & { href: Href }): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();

  return (
    <ListRow
      {...rowProps}
      actionLabel={isPro ? undefined : t('pro.badge')}
      onPress={() => router.navigate(href)}
    />
  );
}
