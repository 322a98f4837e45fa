export const PRO_FEATURES = ['report', 'search', 'photos', 'questions', 'providers'] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];
