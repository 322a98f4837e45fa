import { type ReactNode, useId } from 'react';
import { SvgXml } from 'react-native-svg';

import { useColors } from '@/context/ColorsProvider';
import { BODY_VIEW_BOX } from '@/lib/pain/bodyRegions';
import { type BodyFigure, buildBodyFigureSvg } from '@/lib/pain/buildBodyFigureSvg';

interface BodyFigureViewProps extends Omit<BodyFigure, 'id' | 'colors'> {
  scale: number;
}

export function BodyFigureView({ scale, ...figure }: BodyFigureViewProps): ReactNode {
  const colors = useColors();
  const id = useId();

  return (
    <SvgXml
      xml={buildBodyFigureSvg({ ...figure, id, colors })}
      width={BODY_VIEW_BOX.width * scale}
      height={BODY_VIEW_BOX.height * scale}
    />
  );
}
