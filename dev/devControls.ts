import { type Href, router } from 'expo-router';

import { deleteAllData } from '@/lib/database/deleteAllData';
import type { Services } from '@/services/services';

import type { FakeBilling } from './fakes/fakeBilling';
import type { FakeReminders } from './fakes/fakeReminders';
import type { Outcomes } from './fakes/outcomes';
import { type SampleOptions, writeSampleData } from './sampleData/writeSampleData';

/** What the dev panel offers. Browser automation reaches the same object as `globalThis.anbai`. */
export interface DevControls {
  outcomes: Outcomes;
  reminders: FakeReminders;
  navigate: (href: string) => void;
  /** Replaces every record with sample data. */
  loadSampleData: (options: SampleOptions) => Promise<void>;
  /** Simulates a payment or a refund made outside the app. */
  setOwnership: (isOwned: boolean) => Promise<void>;
}

declare global {
  var anbai: DevControls;
  /** Set by browser automation before the app starts. */
  var anbaiInitialOutcomes: Partial<Outcomes> | undefined;
}

export function createDevControls(
  services: Services,
  { billing, reminders }: { billing: FakeBilling; reminders: FakeReminders },
  outcomes: Outcomes,
): DevControls {
  return {
    outcomes,
    reminders,
    navigate: (href) => router.navigate(href as Href),
    async loadSampleData(options) {
      await deleteAllData(services);
      await writeSampleData(services, options);
    },
    async setOwnership(isOwned) {
      billing.setOwnership(isOwned);
      await billing.checkEntitlement();
    },
  };
}
