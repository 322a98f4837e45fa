import * as iap from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { STORE_TIMEOUT_MS } from '../storeTimeout';
import { createStoreBilling } from './storeBilling';

jest.mock('expo-iap');
jest.mock('expo-network');
jest.useFakeTimers();

const PURCHASE = { productId: 'anbai_pro', purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };
const LATE_RESPONSE_MS = STORE_TIMEOUT_MS + 5000;
const listener = jest.fn();
const logError = jest.fn();
let billing;

function delayResponse(storeCall, response) {
  storeCall.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve(response), LATE_RESPONSE_MS)),
  );
}

async function settleAfter(delayMs, promise) {
  const [result] = await Promise.all([promise, jest.advanceTimersByTimeAsync(delayMs)]);
  return result;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.clearAllTimers();
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  iap.initConnection.mockResolvedValue(true);
  iap.syncIOS.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ id: 'anbai_pro', displayPrice: '¥980' }]);
  iap.requestPurchase.mockResolvedValue(PURCHASE);
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  iap.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  iap.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  listener.mockResolvedValue(undefined);
  billing = createStoreBilling(logError);
  billing.subscribe(listener);
});

it('makes no store call on creation', () => {
  jest.clearAllMocks();
  createStoreBilling(logError);
  expect(iap.initConnection).not.toHaveBeenCalled();
  expect(iap.purchaseUpdatedListener).not.toHaveBeenCalled();
});

describe('getPrice', () => {
  it('rejects after the timeout', async () => {
    delayResponse(iap.fetchProducts, []);
    await expect(settleAfter(STORE_TIMEOUT_MS, billing.getPrice())).rejects.toThrow('timed out');
  });
});

describe('buyPro', () => {
  it('delivers Pro before it resolves to purchased', async () => {
    await expect(billing.buyPro()).resolves.toBe('purchased');
    expect(listener).toHaveBeenCalledWith(true);
  });

  it('resolves to pending for a pending payment', async () => {
    iap.requestPurchase.mockResolvedValue([PENDING_PURCHASE]);
    await expect(billing.buyPro()).resolves.toBe('pending');
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['network-error', 'unreachable'],
    ['billing-unavailable', 'unreachable'],
    ['item-unavailable', 'unreachable'],
  ])('maps the error %s to %s and delivers nothing', async (code, expectedOutcome) => {
    iap.requestPurchase.mockRejectedValue({ code });
    await expect(billing.buyPro()).resolves.toBe(expectedOutcome);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    ['purchased', [PURCHASE]],
    ['pending', [PENDING_PURCHASE]],
    ['unreachable', []],
  ])('resolves already-owned to %s when the query returns %j', async (expectedOutcome, list) => {
    iap.requestPurchase.mockRejectedValue({ code: 'already-owned' });
    iap.getAvailablePurchases.mockResolvedValue(list);
    await expect(billing.buyPro()).resolves.toBe(expectedOutcome);
  });

  it('resolves to unreachable when offline', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    await expect(billing.buyPro()).resolves.toBe('unreachable');
  });

  it('opens no payment sheet when the connection succeeds after the timeout', async () => {
    delayResponse(iap.initConnection, true);
    await expect(settleAfter(LATE_RESPONSE_MS, billing.buyPro())).resolves.toBe('unreachable');
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('applies no timeout to the payment sheet', async () => {
    delayResponse(iap.requestPurchase, PURCHASE);
    await expect(settleAfter(LATE_RESPONSE_MS, billing.buyPro())).resolves.toBe('purchased');
  });

  it('unlocks Pro when the purchase event arrives after the timeout', async () => {
    const [emitPurchase] = iap.purchaseUpdatedListener.mock.lastCall;
    iap.requestPurchase.mockResolvedValue([]);
    await expect(settleAfter(STORE_TIMEOUT_MS, billing.buyPro())).resolves.toBe('unreachable');
    emitPurchase(PURCHASE);
    expect(listener).toHaveBeenCalledWith(true);
  });
});

describe('restore', () => {
  it('delivers Pro before it resolves to restored', async () => {
    await expect(billing.restore()).resolves.toBe('restored');
    expect(listener).toHaveBeenCalledWith(true);
  });

  it.each([
    ['notFound', []],
    ['pending', [PENDING_PURCHASE]],
  ])('resolves to %s when the query returns %j', async (expectedOutcome, purchases) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);
    await expect(billing.restore()).resolves.toBe(expectedOutcome);
  });

  it('resolves to unreachable in airplane mode, although the store has a cache', async () => {
    getNetworkStateAsync.mockResolvedValue({ type: 'NONE', isInternetReachable: false });
    await expect(billing.restore()).resolves.toBe('unreachable');
  });

  it('resolves to unreachable when the connection times out', async () => {
    delayResponse(iap.initConnection, true);
    await expect(settleAfter(STORE_TIMEOUT_MS, billing.restore())).resolves.toBe('unreachable');
  });

  it('unlocks Pro when the query succeeds after the timeout', async () => {
    delayResponse(iap.getAvailablePurchases, [PURCHASE]);
    await expect(settleAfter(STORE_TIMEOUT_MS, billing.restore())).resolves.toBe('unreachable');
    await jest.runAllTimersAsync();
    expect(listener.mock.calls).toEqual([[true]]);
  });

  if (Platform.OS === 'ios') {
    it('applies no timeout to the sign-in sheet', async () => {
      delayResponse(iap.syncIOS, true);
      await expect(settleAfter(LATE_RESPONSE_MS, billing.restore())).resolves.toBe('restored');
    });

    it.each([
      ['user-cancelled', 'cancelled'],
      ['ERR_UNEXPECTED', 'unreachable'],
    ])('maps the sign-in error %s to %s', async (code, expectedOutcome) => {
      iap.syncIOS.mockRejectedValue({ code });
      await expect(billing.restore()).resolves.toBe(expectedOutcome);
    });
  }
});

describe('checkEntitlement', () => {
  it('unlocks and acknowledges a purchase completed while the app was closed', async () => {
    await billing.checkEntitlement();
    expect(listener.mock.calls).toEqual([[true]]);
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  it('reports a pending payment', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PENDING_PURCHASE]);
    await expect(billing.checkEntitlement()).resolves.toEqual({ isPaymentPending: true });
  });

  it('opens no sign-in sheet', async () => {
    await billing.checkEntitlement();
    expect(iap.syncIOS).not.toHaveBeenCalled();
  });

  it.each([
    ['the connection', iap.initConnection],
    ['the query', iap.getAvailablePurchases],
  ])('resolves and delivers nothing when %s fails', async (_, storeCall) => {
    storeCall.mockRejectedValue({ code: 'service-error' });
    await expect(billing.checkEntitlement()).resolves.toEqual({ isPaymentPending: false });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('logging', () => {
  it.each(['buyPro', 'restore', 'checkEntitlement'])(
    'keeps the cause when %s fails',
    async (name) => {
      const error = new Error('service unavailable');
      iap.initConnection.mockRejectedValue(error);
      await billing[name]();
      expect(logError).toHaveBeenCalledWith(expect.any(String), error);
    },
  );

  it('does not log a cancelled purchase', async () => {
    iap.requestPurchase.mockRejectedValue({ code: iap.ErrorCode.UserCancelled });
    await billing.buyPro();
    expect(logError).not.toHaveBeenCalled();
  });
});
