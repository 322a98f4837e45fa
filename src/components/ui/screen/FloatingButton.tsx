import type { ComponentProps, ReactNode } from 'react';

import { useColors } from '@/context/ColorsProvider';

import { Button } from '../Button';

export function FloatingButton(props: ComponentProps<typeof Button>): ReactNode {
  const boxShadow = `0 4px 12px ${useColors().scrim}40`;
  return <Button variant="floating" icon="add" {...props} style={{ boxShadow }} />;
}
