import { type ComponentProps, type ReactNode, useState } from 'react';

import { Banner } from './Banner';

/** Once dismissed, it stays hidden until it is mounted again. */
export function DismissibleBanner(
  props: Omit<ComponentProps<typeof Banner>, 'onDismiss'>,
): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  return !isDismissed && <Banner {...props} onDismiss={() => setIsDismissed(true)} />;
}
