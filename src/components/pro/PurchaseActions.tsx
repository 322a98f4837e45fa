import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { usePaywall } from '@/hooks/pro/usePaywall';
import { spacing } from '@/theme/metrics';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { describeStoreError } from './describeStoreError';

/** More would push the buttons off a small screen in large text. */
const MAX_MESSAGE_HEIGHT_RATIO = 0.4;

function MessageArea({ children }: PropsWithChildren): ReactNode {
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollRef}
      persistentScrollbar
      alwaysBounceVertical={false}
      onLayout={() => scrollRef.current?.flashScrollIndicators()}
      style={{ maxHeight: height * MAX_MESSAGE_HEIGHT_RATIO }}
      contentContainerStyle={styles.messages}
    >
      {children}
    </ScrollView>
  );
}

export function PurchaseActions(): ReactNode {
  const { t } = useTranslation();
  const { price, isPaymentPending, runningAction, errorCode, runAction, retry, dismissError } =
    usePaywall();

  return (
    <>
      {(isPaymentPending || errorCode !== null) && (
        <MessageArea>
          {errorCode === 'unreachable' && (
            <Banner
              isPinned
              type="error"
              message={describeStoreError(t, errorCode)}
              action={{ label: t('common.retry'), onPress: retry }}
            />
          )}
          {errorCode === 'notFound' && (
            <Banner
              isPinned
              type="status"
              message={describeStoreError(t, errorCode)}
              onDismiss={dismissError}
            />
          )}
          {isPaymentPending && (
            <Banner isPinned type="status" message={describeStoreError(t, 'pending')} />
          )}
        </MessageArea>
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

const styles = StyleSheet.create({ messages: { gap: spacing.sm } });
