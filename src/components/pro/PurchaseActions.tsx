import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaywall } from '@/hooks/pro/usePaywall';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { describeStoreError } from './describeStoreError';

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const { price, isPaymentPending, runningAction, errorCode, runAction, retry } = usePaywall();
  const isUnreachable = errorCode === 'unreachable';

  return (
    <>
      {isPaymentPending && <Banner type="status" message={describeStoreError(t, 'pending')} />}
      {errorCode && (
        <Banner
          type={isUnreachable ? 'error' : 'status'}
          message={describeStoreError(t, errorCode)}
          action={isUnreachable ? { label: t('common.retry'), onPress: retry } : undefined}
        />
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
