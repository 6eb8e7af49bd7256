import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useIsInView } from '@/components/capture/useIsInView';
import { useMotion, type MotionProblem } from '@/components/capture/useMotion';
import type { OverlayFindings } from '@/lib/overlay/overlayJob';
import type { PuttView } from '@/lib/overlay/project';
import { Sighting, type SightingStage } from '@/lib/overlay/sighting';
import { useAppSelector } from '@/store/hooks';
import type { FrameReport } from '@/types/camera';
import type { Point, Size } from '@/types/geometry';
import type { SolvedPutt } from '@/types/read';

/** Each frame redraws the line. Where the next is later than this, the gyroscope does. */
const REDRAW_S = 0.04;

interface LiveSighting {
  stage: SightingStage;
  /** Follows frames and samples, without a render. */
  view: SharedValue<PuttView | null>;
  /** Where the preview shows the ball that was taken. */
  ballPlace: SharedValue<Point | null>;
  motionProblem: MotionProblem | null;
  takeReport: (report: FrameReport<OverlayFindings>) => void;
  tap: (point: Point) => void;
  restart: (stage: 'searching' | 'needsBall') => void;
}

export function useSighting(
  { survey, solution: { lengthM, riseM } }: SolvedPutt,
  preview: Size,
): LiveSighting {
  const calibration = useAppSelector((state) => state.calibration);
  const lengthDoubtM = survey.doubt.lengthM;
  const sighting = useMemo(
    () => new Sighting({ lengthM, lengthDoubtM, riseM }, calibration),
    [lengthM, lengthDoubtM, riseM, calibration],
  );
  const [stage, setStage] = useState(sighting.stage);
  const view = useSharedValue<PuttView | null>(null);
  const ballPlace = useSharedValue<Point | null>(null);
  const staleSinceS = useRef<number | null>(null);

  function show(): void {
    staleSinceS.current = null;
    view.set(sighting.view);
    ballPlace.set(sighting.ballPlace(preview));
    if (sighting.stage !== stage) setStage(sighting.stage);
  }

  const { problem } = useMotion({
    onSample(sample) {
      sighting.takeSample(sample);
      staleSinceS.current ??= sample.timeS;
      if (sample.timeS - staleSinceS.current > REDRAW_S) show();
    },
  });

  // With the camera and sensors off, the golfer may go anywhere.
  const isInView = useIsInView();
  if (!isInView && stage !== 'searching') setStage('searching');
  useEffect(() => sighting.restart('searching'), [isInView, sighting]);

  return {
    stage,
    view,
    ballPlace,
    motionProblem: problem,
    takeReport(report) {
      sighting.takeReport(report);
      show();
    },
    tap(point) {
      sighting.tap(point, preview);
      show();
    },
    restart(firstStage) {
      sighting.restart(firstStage);
      show();
    },
  };
}
