// These codes are stored in users' databases and never change.
export const SENSATIONS = [
  'burning',
  'stabbing',
  'aching',
  'throbbing',
  'electric',
  'numb',
] as const;
export const CONTEXTS = ['exercise', 'walking', 'stairs', 'going_out', 'resting'] as const;
export const FACTORS = ['weather', 'cold', 'lack_of_sleep', 'mood', 'anxiety'] as const;

export type Sensation = (typeof SENSATIONS)[number];
export type PainContext = (typeof CONTEXTS)[number];
export type PainFactor = (typeof FACTORS)[number];
