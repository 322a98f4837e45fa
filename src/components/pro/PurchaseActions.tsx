import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaywall } from '@/hooks/pro/usePaywall';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { DismissibleBanner } from '../ui/DismissibleBanner';
import { describeStoreError } from './describeStoreError';

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const { price, isPaymentPending, runningAction, errorCode, runAction, retry } = usePaywall();

  return (
    <>
      {isPaymentPending && <Banner type="status" message={describeStoreError(t, 'pending')} />}
      {errorCode === 'unreachable' && (
        <Banner
          type="error"
          message={describeStoreError(t, errorCode)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {errorCode === 'notFound' && (
        <DismissibleBanner type="status" message={describeStoreError(t, errorCode)} />
      )}
      <Button
        label={price ? t('pro.buyWithPrice', { price }) : t('pro.buy')}
        isBusy={price === undefined || runningAction === 'buyPro'}
        disabled={!price || runningAction !== null || isPaymentPending}
        onPress={() => runAction('buyPro')}
      />
      <Button
        variant="text"
        label={t('pro.restore')}
        isBusy={runningAction === 'restore'}
        disabled={runningAction !== null}
        onPress={() => runAction('restore')}
      />
    </>
  );
}
