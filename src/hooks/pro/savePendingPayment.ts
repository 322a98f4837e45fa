import type { LogError } from '@/services/services';
import { saveSettings } from '@/stores/settingsStore';

/** A failure is only logged: the status applies until the app ends, and the store is asked again. */
export async function savePendingPayment(isPending: boolean, logError: LogError): Promise<void> {
  await saveSettings({ proPaymentPending: isPending }).catch((error: unknown) =>
    logError('savePendingPayment', error),
  );
}
