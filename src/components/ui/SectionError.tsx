import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Takes the place of the section `title`, which could not be read. */
export function SectionError({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Banner
      type="error"
      message={t('errors.sectionFailed', { title })}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
