import { useState, type ReactNode } from 'react';
import { MapBall, MapFrame, SMALLEST_MAP } from '@/components/result/MapFrame';
import { fitMapView, toGreen, toMap } from '@/components/result/mapView';
import { CupAndFlag, PuttingLine } from '@/components/result/PuttingLine';
import { SlopeArrows } from '@/components/result/SlopeArrows';
import { GROW } from '@/components/ui/Row';
import { Scrubbable } from '@/components/ui/Scrubbable';
import type { SlopeSample } from '@/types/read';

const BALL = { x: 0, y: 0 };

/** The map shows at least this share of the putt's length on each side of the cup. */
const SIDE_SHARE = 1 / 3;

interface Props {
  lengthM: number;
  shownSlope?: SlopeSample[];
  aimOffsetCm: number;
  onAim: (aimOffsetCm: number) => void;
}

export function GuessMap({ lengthM, shownSlope, aimOffsetCm, onAim }: Props): ReactNode {
  const [size, setSize] = useState(SMALLEST_MAP);
  const sides = [-SIDE_SHARE, SIDE_SHARE].map((share) => ({ x: share * lengthM, y: lengthM }));
  const view = fitMapView(sides, size);
  const ball = toMap(view, BALL);
  return (
    <Scrubbable onScrub={(x) => onAim(100 * toGreen(view, { x, y: 0 }).x)} style={GROW}>
      <MapFrame
        label="Map of your aim from above"
        size={size}
        onResize={setSize}
        drawing={
          <>
            {shownSlope && <SlopeArrows samples={shownSlope} lengthM={lengthM} view={view} />}
            <CupAndFlag at={toMap(view, { x: 0, y: lengthM })} />
            <PuttingLine
              isSecond
              view={view}
              lengthM={lengthM}
              path={[BALL]}
              aimOffsetCm={aimOffsetCm}
            />
          </>
        }
      >
        <MapBall style={{ transform: [{ translateX: ball.x }, { translateY: ball.y }] }} />
      </MapFrame>
    </Scrubbable>
  );
}
