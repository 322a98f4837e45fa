import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useStoreRequest } from '@/hooks/pro/useStoreRequest';
import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import { useIsPro, useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

import { describeStoreError } from '../pro/describeStoreError';
import { ProLinkRow } from '../pro/ProLinkRow';
import { DividedList } from '../ui/DividedList';
import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';

export function ProSettings(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const requestStore = useStoreRequest();
  const isPaymentPending = useSettingsStore((settings) => settings.proPaymentPending);
  const isPro = useIsPro();
  const { isRunning, runTask } = useExclusiveTask();

  const lockedStatus = isPaymentPending ? 'pro.pendingShort' : 'pro.tagline';

  async function restorePurchase(): Promise<void> {
    const outcome = await requestStore('restore');
    if (outcome === 'cancelled') return;
    const retry = { label: t('common.retry'), onPress: () => runTask(restorePurchase) };
    showToast({
      message: outcome === 'restored' ? t('pro.unlocked') : describeStoreError(t, outcome),
      action: outcome === 'unreachable' ? retry : undefined,
    });
  }

  return (
    <Surface isList title={t('pro.badge')}>
      <DividedList>
        <ListRow
          icon="flower-outline"
          title={t('pro.name')}
          subtitle={t(isPro ? 'pro.unlockedShort' : lockedStatus)}
          onPress={() => router.navigate('/paywall')}
        />
        <ProLinkRow
          icon="business-outline"
          title={t('providers.title')}
          subtitle={t('providers.subtitle')}
          href="/providers"
        />
        <ProLinkRow icon="search-outline" title={t('search.title')} href="/search" />
        <ListRow
          icon="refresh-outline"
          title={t('pro.restore')}
          aria-busy={isRunning}
          trailing={isRunning ? <ActivityIndicator aria-hidden color={colors.primary} /> : null}
          onPress={() => runTask(restorePurchase)}
        />
      </DividedList>
    </Surface>
  );
}
