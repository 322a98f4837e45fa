import * as iap from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { createEntitlementTracker } from './entitlementTracker';

jest.mock('expo-iap');
jest.mock('expo-network');
jest.useFakeTimers();

const PURCHASE = { productId: 'anbai_pro', purchaseState: 'purchased' };
const REVOKED_PURCHASE = { ...PURCHASE, revocationDateIOS: 1_800_000_000_000 };
const subscription = { remove: jest.fn() };
const listener = jest.fn();
const logError = jest.fn();
let tracker;
let unsubscribe;

const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(() => resolve(value), delayMs));

async function emitPurchase(purchase) {
  iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.resetAllMocks();
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.latestTransactionIOS.mockResolvedValue(null);
  iap.purchaseUpdatedListener.mockReturnValue(subscription);
  listener.mockResolvedValue(undefined);
  tracker = createEntitlementTracker(logError);
  unsubscribe = tracker.subscribe(listener);
});

describe('acknowledgement', () => {
  it('waits until the listener has persisted Pro', async () => {
    listener.mockImplementation(() => resolveAfter(100));
    await emitPurchase(PURCHASE);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(100);
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  it('is skipped when the listener rejects', async () => {
    listener.mockRejectedValue(new Error('disk full'));
    await expect(tracker.applyPurchase(PURCHASE)).resolves.toBe('pending');
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('logs a failure of the listener', async () => {
    const error = new Error('disk full');
    listener.mockRejectedValue(error);
    await tracker.applyPurchase(PURCHASE);
    expect(logError).toHaveBeenCalledWith('persistOwnership', error);
  });

  it('logs a failure of the store', async () => {
    const error = new Error('service disconnected');
    iap.finishTransaction.mockRejectedValue(error);
    await emitPurchase(PURCHASE);
    expect(logError).toHaveBeenCalledWith('acknowledgePurchase', error);
  });

  it('is skipped when no listener is subscribed', async () => {
    unsubscribe();
    await tracker.applyPurchase(PURCHASE);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('is skipped for an acknowledged purchase', async () => {
    await tracker.applyPurchase({ ...PURCHASE, isAcknowledgedAndroid: true });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('does not delay the outcome', async () => {
    iap.finishTransaction.mockReturnValue(new Promise(() => {}));
    await expect(tracker.applyPurchase(PURCHASE)).resolves.toBe('owned');
  });

  it('is retried by the next refresh after a failure', async () => {
    iap.finishTransaction.mockRejectedValueOnce({ code: 'service-error' });
    await tracker.applyPurchase(PURCHASE);
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    await tracker.refreshEntitlement();
    expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
  });
});

describe('purchase events', () => {
  it('grant Pro when a payment completes outside a request', async () => {
    await emitPurchase(PURCHASE);
    expect(listener.mock.calls).toEqual([[true]]);
  });

  it.each([
    ['a pending purchase', { ...PURCHASE, purchaseState: 'pending' }],
    ['a purchase in an unknown state', { ...PURCHASE, purchaseState: 'unknown' }],
    ['a revoked purchase', REVOKED_PURCHASE],
    ['another product', { ...PURCHASE, productId: 'other_product' }],
  ])('neither grant nor acknowledge %s', async (_, purchase) => {
    await emitPurchase(purchase);
    expect(listener).not.toHaveBeenCalled();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('stop after unsubscribing', () => {
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('refreshEntitlement', () => {
  it('revokes Pro after a refund', async () => {
    iap.latestTransactionIOS.mockResolvedValue(REVOKED_PURCHASE);
    await tracker.refreshEntitlement();
    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('grants Pro again when a later query finds the purchase', async () => {
    iap.latestTransactionIOS.mockResolvedValue(REVOKED_PURCHASE);
    await tracker.refreshEntitlement();
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    await tracker.refreshEntitlement();
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('keeps Pro when a purchase completes during a query that misses it', async () => {
    iap.latestTransactionIOS.mockResolvedValue(REVOKED_PURCHASE);
    iap.getAvailablePurchases.mockImplementation(() => resolveAfter(100, []));
    const refresh = tracker.refreshEntitlement();
    await emitPurchase(PURCHASE);
    await jest.advanceTimersByTimeAsync(100);
    await refresh;
    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('delivers nothing when a payment becomes pending during a query that misses it', async () => {
    iap.latestTransactionIOS.mockResolvedValue(REVOKED_PURCHASE);
    iap.getAvailablePurchases.mockImplementation(() => resolveAfter(100, []));
    const refresh = tracker.refreshEntitlement();
    await emitPurchase({ ...PURCHASE, purchaseState: 'pending' });
    await jest.advanceTimersByTimeAsync(100);
    await refresh;
    expect(listener).not.toHaveBeenCalled();
  });

  it('grants Pro from a cached purchase when offline', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    await tracker.refreshEntitlement();
    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('delivers nothing when an offline query is empty', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    await tracker.refreshEntitlement();
    expect(listener).not.toHaveBeenCalled();
  });

  it('does not grant Pro for another product', async () => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other_product' }]);
    await tracker.refreshEntitlement();
    expect(listener).not.toHaveBeenCalledWith(true);
  });

  if (Platform.OS === 'ios') {
    it('delivers nothing when an online query finds no transaction', async () => {
      await tracker.refreshEntitlement();
      expect(listener).not.toHaveBeenCalled();
    });
  } else {
    it('revokes Pro when an online query lacks the purchase', async () => {
      await tracker.refreshEntitlement();
      expect(listener.mock.calls).toEqual([[false]]);
    });
  }
});
