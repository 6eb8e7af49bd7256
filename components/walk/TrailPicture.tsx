import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { extent } from 'simple-statistics';
import { usePalette } from '@/components/ui/theme';
import { turnPoint } from '@/lib/maths/point';
import type { Point } from '@/types/geometry';

const WIDTH = 180;
const HEIGHT = 56;
const MARGIN = 9;
/** The picture spans at least this, so that the first steps are seen to make way. */
const LEAST_SPAN_M = 3;

interface Props {
  /** In metres, from the ball. */
  points: Point[];
  cup: Point | null;
}

/** The path so far from above, turned so that it runs from the ball on the left toward the cup. */
export function TrailPicture({ points, cup }: Props): ReactNode {
  const palette = usePalette();
  const far = cup ?? points[points.length - 1];
  const lay = (point: Point): Point => turnPoint(point, -Math.atan2(far.y, far.x));
  const laid = points.map(lay);
  const [leftM, rightM] = extent(laid.map(({ x }) => x));
  const [bottomM, topM] = extent(laid.map(({ y }) => y));
  const zoom = Math.min(
    (WIDTH - 2 * MARGIN) / Math.max(LEAST_SPAN_M, rightM - leftM),
    (HEIGHT - 2 * MARGIN) / (topM - bottomM),
  );
  const draw = ({ x, y }: Point): { cx: number; cy: number } => ({
    cx: MARGIN + (x - leftM) * zoom,
    cy: HEIGHT / 2 - (y - (bottomM + topM) / 2) * zoom,
  });
  const drawn = laid.map(draw);

  return (
    <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Polyline
        points={drawn.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={palette.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {cup && (
        <Circle
          {...draw(lay(cup))}
          r={6}
          fill={palette.page}
          stroke={palette.text}
          strokeWidth={2}
        />
      )}
      <Circle {...drawn[0]} r={5} fill={palette.text} />
      <Circle {...drawn[drawn.length - 1]} r={3.5} fill={palette.highlight} />
    </Svg>
  );
}
