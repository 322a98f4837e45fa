import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';

/** Says how many photos a refund has hidden, if any. */
export function HiddenPhotosBanner({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const action = {
    label: t('photos.unlock'),
    onPress: () => router.navigate('/paywall?feature=photos'),
  };
  return count > 0 && <Banner message={t('photos.hidden', { count })} action={action} />;
}
