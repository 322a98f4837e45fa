import type { ComponentProps, ReactNode } from 'react';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';

import { Button } from '../Button';

/** With large text it is a full-width button, which `Screen` places in a bar under the content. */
export function FloatingButton(props: ComponentProps<typeof Button>): ReactNode {
  const boxShadow = `0 4px 12px ${useColors().scrim}40`;
  if (useIsLargeText()) return <Button icon="add" {...props} />;
  return <Button variant="floating" icon="add" {...props} style={{ boxShadow }} />;
}
