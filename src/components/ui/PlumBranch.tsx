import { PLUM_BRANCH_ASPECT_RATIO, PLUM_BRANCH_SVG } from '@content/plumBranch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export function PlumBranch({ width }: { width: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={PLUM_BRANCH_SVG} width={width} height={width / PLUM_BRANCH_ASPECT_RATIO} />
    </View>
  );
}
