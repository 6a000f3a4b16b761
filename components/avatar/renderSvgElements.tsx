import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Point } from '@/core/math/geometry';
import type { RigPainter } from '@/overlays/avatar/types';
import type { Style } from '@/overlays/painter/types';

function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

/** Runs `draw` with a painter that collects react-native-svg elements, so that screens need no Skia. */
export function renderSvgElements(draw: (painter: RigPainter) => void): ReactElement[] {
  let elements: ReactElement[] = [];

  function drawPath(pathData: string, style: Style): void {
    const { fill, stroke, strokeWidth, opacity } = typeof style === 'string' ? { fill: style } : style;
    const paint = { fill: typeof fill === 'string' ? fill : 'none', stroke, strokeWidth, opacity };
    elements.push(
      <Path key={elements.length} d={pathData} strokeLinecap="round" strokeLinejoin="round" {...paint} />,
    );
  }

  draw({
    drawPath,
    drawPolygon: (points, style) => drawPath(createPolylinePath(points), style),
    drawLine: (from, to, stroke, strokeWidth, opacity) =>
      drawPath(createPolylinePath([from, to]), { stroke, strokeWidth, opacity }),
    withTransform(
      { x = 0, y = 0, rotationDeg = 0, scale = 1, scaleX = 1, scaleY = 1, opacity },
      drawChildren,
    ) {
      const siblings = elements;
      elements = [];
      drawChildren();
      const transform = `translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale * scaleX} ${scale * scaleY})`;
      siblings.push(
        <G key={siblings.length} transform={transform} opacity={opacity}>
          {elements}
        </G>,
      );
      elements = siblings;
    },
  });
  return elements;
}
