import { useMemo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { usePalette } from '@/components/ui/theme';
import { RAD_PER_DEG } from '@/lib/constants';
import { clamp } from '@/lib/maths/scalar';
import { createSlopeMap } from '@/lib/putt/slopeMap';
import type { SlopeSample } from '@/types/read';
import { toGreen, type MapView } from './mapView';

const SPACING = 36;

/** In spacings from the straight line to the cup. */
const COLUMNS = [-3.5, -2.5, -1.5, -0.5, 0.5, 1.5, 2.5, 3.5];

/** The slope is known only near the line, so the arrows fade out toward this far from it. */
const FADED_ASIDE_M = 2.2;

/** A long putt is drawn so small that it would otherwise have no arrows. */
const LEAST_FADED_COLUMN = 2;

/** Arrows that point downhill, longer where the green is steeper. */
export function SlopeArrows({
  samples,
  lengthM,
  view,
}: {
  samples: SlopeSample[];
  lengthM: number;
  view: MapView;
}): ReactNode {
  const palette = usePalette();
  const gradeAt = useMemo(() => createSlopeMap(samples), [samples]);
  const rowCount = Math.max(1, Math.round((lengthM * view.pointsPerM) / SPACING));
  const columnsPerM = (view.pointsPerM * view.stretch) / SPACING;
  const fadedColumn = Math.max(LEAST_FADED_COLUMN, FADED_ASIDE_M * columnsPerM);

  return Array.from({ length: rowCount }, (_, row) =>
    COLUMNS.map((column) => {
      const x = view.origin.x + column * SPACING;
      const y = view.origin.y - ((row + 0.5) / rowCount) * lengthM * view.pointsPerM;
      const place = toGreen(view, { x, y });
      const grade = gradeAt(place.x, place.y);
      const half = clamp(350 * Math.hypot(grade.x, grade.y), 0.5, 14);
      const barb = Math.min(half, 3.5);
      return (
        <Path
          key={`${row} ${column}`}
          d={`M${-half} 0 H${half} m${-barb} ${-barb} L${half} 0 l${-barb} ${barb}`}
          transform={`translate(${x} ${y}) rotate(${Math.atan2(grade.y, -grade.x) / RAD_PER_DEG})`}
          fill="none"
          stroke={palette.gain}
          strokeOpacity={0.7 * clamp(1 - Math.abs(column) / fadedColumn, 0, 1)}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    }),
  );
}
