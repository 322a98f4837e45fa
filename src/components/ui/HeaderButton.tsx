import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Button } from './Button';

/** A text button for a `Surface` accessory. Its full-size target does not heighten the header. */
export function HeaderButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button variant="text" {...props} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { marginVertical: -spacing.sm } });
