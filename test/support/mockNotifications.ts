// A stand-in for expo-notifications, built from its types and its native source.
const pendingRequests = new Map();
const responseListeners = new Set();
let lastResponse = null;

export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);
export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);

export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const getNotificationChannelAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn(async (request) => {
  pendingRequests.set(request.identifier, request);
  return request.identifier;
});

export async function getAllScheduledNotificationsAsync() {
  return [...pendingRequests.values()];
}

export async function cancelScheduledNotificationAsync(identifier) {
  pendingRequests.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  pendingRequests.clear();
}

export function getLastNotificationResponse() {
  return lastResponse;
}

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => responseListeners.delete(listener) };
}

/** Stores the response to a tap, as the native module does. Returns the function that emits it. */
export function storeResponse(request) {
  const response = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: { date: Date.now(), request },
  };
  lastResponse = response;
  return () => responseListeners.forEach((listener) => listener(response));
}

export function resetNotifications() {
  pendingRequests.clear();
  responseListeners.clear();
  lastResponse = null;
  scheduleNotificationAsync.mockClear();
  getNotificationChannelAsync.mockResolvedValue(null);
  getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
}
