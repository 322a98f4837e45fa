import * as iap from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';

import { STORE_TIMEOUT_MS } from '../storeTimeout';
import { fetchProPrice, requestProPurchase, syncAppStore } from './storeClient';

jest.mock('expo-iap');
jest.mock('expo-network');
jest.useFakeTimers();

const PURCHASE = { productId: 'anbai_pro', purchaseState: 'purchased' };
const subscription = { remove: jest.fn() };

const createUnsettledPromise = () => new Promise(() => {});
const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (error) => iap.purchaseErrorListener.mock.lastCall[0](error);

beforeEach(() => {
  jest.resetAllMocks();
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable: true });
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([{ id: 'anbai_pro', displayPrice: '¥980' }]);
  iap.purchaseUpdatedListener.mockReturnValue(subscription);
  iap.purchaseErrorListener.mockReturnValue(subscription);
  iap.requestPurchase.mockImplementation(createUnsettledPromise);
});

describe('fetchProPrice', () => {
  it('returns the localized price of anbai_pro', async () => {
    await expect(fetchProPrice()).resolves.toBe('¥980');
    expect(iap.fetchProducts).toHaveBeenCalledWith({ skus: ['anbai_pro'], type: 'in-app' });
  });

  it.each([[[]], [null]])('rejects when fetchProducts returns %j', async (products) => {
    iap.fetchProducts.mockResolvedValue(products);
    await expect(fetchProPrice()).rejects.toThrow('no product for SKU anbai_pro');
  });

  it('rejects when offline, although the store has a cached price', async () => {
    getNetworkStateAsync.mockResolvedValue({ isInternetReachable: false });
    await expect(fetchProPrice()).rejects.toThrow('isInternetReachable is false');
  });

  it('rejects when initConnection returns false', async () => {
    iap.initConnection.mockResolvedValue(false);
    await expect(fetchProPrice()).rejects.toThrow('initConnection returned false');
  });

  it('reconnects after a failed connection', async () => {
    iap.initConnection.mockRejectedValueOnce({ code: 'init-connection' });
    await expect(fetchProPrice()).rejects.toEqual({ code: 'init-connection' });
    await expect(fetchProPrice()).resolves.toBe('¥980');
  });

  it('reconnects after a lost connection', async () => {
    iap.fetchProducts.mockRejectedValueOnce({ code: 'service-disconnected' });
    await expect(fetchProPrice()).rejects.toEqual({ code: 'service-disconnected' });
    await fetchProPrice();
    expect(iap.initConnection).toHaveBeenCalledTimes(2);
  });
});

describe('syncAppStore', () => {
  it('rejects when syncIOS returns false', async () => {
    iap.syncIOS.mockResolvedValue(false);
    await expect(syncAppStore()).rejects.toThrow('syncIOS returned false');
  });
});

describe('requestProPurchase', () => {
  it('requests anbai_pro as a one-time product', () => {
    requestProPurchase();
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: 'anbai_pro' }, google: { skus: ['anbai_pro'] } },
    });
  });

  it.each([
    ['a purchase', PURCHASE],
    ['a list', [PURCHASE]],
  ])('resolves without an event when requestPurchase returns %s', async (_, result) => {
    iap.requestPurchase.mockResolvedValue(result);
    await expect(requestProPurchase()).resolves.toBe(PURCHASE);
  });

  it('resolves on a purchase event while requestPurchase is unsettled', async () => {
    const request = requestProPurchase();
    emitPurchase(PURCHASE);
    await expect(request).resolves.toBe(PURCHASE);
  });

  it('waits for the event when requestPurchase returns nothing', async () => {
    iap.requestPurchase.mockResolvedValue(null);
    const request = requestProPurchase();
    await jest.advanceTimersByTimeAsync(1000);
    emitPurchase(PURCHASE);
    await expect(request).resolves.toBe(PURCHASE);
  });

  it('times out when the sheet closes with no result and no event', async () => {
    iap.requestPurchase.mockResolvedValue([]);
    const assertion = expect(requestProPurchase()).rejects.toThrow('timed out');
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);
    await assertion;
  });

  it('ignores an event for another product', async () => {
    const request = requestProPurchase();
    emitPurchase({ ...PURCHASE, productId: 'other_product' });
    emitPurchase(PURCHASE);
    await expect(request).resolves.toBe(PURCHASE);
  });

  it('rejects on an error event', async () => {
    const request = requestProPurchase();
    emitError({ code: 'user-cancelled' });
    await expect(request).rejects.toEqual({ code: 'user-cancelled' });
  });

  it('removes both event listeners when it settles', async () => {
    iap.requestPurchase.mockResolvedValue(PURCHASE);
    await requestProPurchase();
    expect(subscription.remove).toHaveBeenCalledTimes(2);
  });
});
