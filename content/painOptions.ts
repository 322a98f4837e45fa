// These codes are stored in users' databases and never change. No two groups share a code.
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
