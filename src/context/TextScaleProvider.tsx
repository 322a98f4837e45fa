import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The width of the screen, in points at 100% text size. */
const TextWidthContext = createContext(Infinity);

/** Subscribes to the window once, for all the text and rows that adapt to it. */
export function TextScaleProvider({ children }: PropsWithChildren): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return <TextWidthContext value={width / fontScale}>{children}</TextWidthContext>;
}

export function useTextWidth(): number {
  return useContext(TextWidthContext);
}
