/** What each fake can do on demand. The first option is the default. */
export const OUTCOME_OPTIONS = {
  store: ['succeed', 'cancel', 'pending', 'fail', 'hang'],
  database: ['succeed', 'failReads', 'failWrites', 'failOpen', 'hang'],
  photoPicker: ['succeed', 'pickEleven', 'cancel', 'deny', 'fail'],
  files: ['succeed', 'fail'],
  sharing: ['succeed', 'fail', 'hang'],
  notificationPermission: ['granted', 'grantOnRequest', 'denied', 'fail'],
  reminders: ['succeed', 'fail'],
} as const;

/** The fakes read this object on each call, so assigning a field takes effect at once. */
export type Outcomes = {
  -readonly [Name in keyof typeof OUTCOME_OPTIONS]: (typeof OUTCOME_OPTIONS)[Name][number];
};

export function createOutcomes(): Outcomes {
  return {
    store: 'succeed',
    database: 'succeed',
    photoPicker: 'succeed',
    files: 'succeed',
    sharing: 'succeed',
    notificationPermission: 'granted',
    reminders: 'succeed',
  };
}

/** Rejects for `fail`, never settles for `hang`, and otherwise resolves. */
export async function simulateOutcome(name: keyof Outcomes, outcome: string): Promise<void> {
  if (outcome === 'fail') throw new Error(`Injected ${name} failure`);
  if (outcome === 'hang') await new Promise(() => undefined);
}
