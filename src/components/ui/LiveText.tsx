import { type ComponentProps, type ReactNode, useState } from 'react';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';

import { ThemedText } from './ThemedText';

type LiveTextProps = ComponentProps<typeof ThemedText> & { children: string };

/** Text that a screen reader speaks when it changes. iOS has no live regions. */
export function LiveText(props: LiveTextProps): ReactNode {
  const [initialText, setInitialText] = useState<string | null>(props.children);
  if (initialText !== null && initialText !== props.children) setInitialText(null);
  useAnnouncement(initialText === null ? props.children : undefined);

  return <ThemedText {...props} />;
}
