import { distanceBetween } from '@/lib/maths/point';
import { planGround } from '@/lib/overlay/groundPlan';
import { createOverlayJob } from '@/lib/overlay/overlayJob';
import { drawPicture } from '@/lib/overlay/picture';
import { Sighting } from '@/lib/overlay/sighting';
import { solvePutt } from '@/lib/putt/solvePutt';
import { surveySurface } from '@/lib/putt/surveySurface';
import { frameToView } from '@/lib/vision/preview';
import { lensAt } from '../simulator/camera/lens';
import { overTurf, PUTTS } from '../simulator/green';
import { Simulation } from '../simulator/Simulation';
import { calibratePhone } from './calibratePhone';

const PREVIEW = { width: 390, height: 844 };
const PREVIEW_AGE_S = 0.04;
const STIMP_FT = 10;

/** A simulated golfer who has just raised the phone behind the ball, holding a read of `readPutt`. */
export function sightPutt(
  { putt = PUTTS.rightToLeft, ...setup } = {},
  { readPutt = putt, job = createOverlayJob(readPutt.lengthM) } = {},
) {
  const survey = surveySurface(readPutt.heightM, readPutt.lengthM);
  const solution = solvePutt(survey, STIMP_FT);
  const plan = planGround({ survey, solution });
  const sighting = new Sighting({ ...solution, lengthDoubtM: 0.03 }, calibratePhone(setup));

  let state;
  let frameCount = 0;
  const simulation = new Simulation(
    { putt, ...setup },
    {
      onSample: (sample) => sighting.takeSample(sample),
      onFrame(frame) {
        frameCount++;
        state ??= job.start(frame);
        sighting.takeReport({ frame, findings: job.step(state, frame) });
      },
    },
  );
  simulation.follow('sight');

  function truePlace(x, y) {
    const lens = lensAt(
      simulation.setup,
      (timeS) => simulation.poseAt(timeS),
      simulation.timeS - PREVIEW_AGE_S,
    );
    return frameToView(lens.project(overTurf(putt, { x, y })), lens, PREVIEW);
  }

  return {
    sighting,
    simulation,

    /** Lets this long pass, and stops as the next frame is shown. */
    film(seconds) {
      simulation.run(seconds);
      const countBefore = frameCount;
      while (frameCount === countBefore) simulation.run(0.005);
    },

    /** Taps where the preview shows this spot of the green. */
    tap: (x, y) => sighting.tap(truePlace(x, y), PREVIEW),

    /** How far the drawn line starts from the golfer's ball in the preview. */
    ballErrorPoints: () =>
      distanceBetween(drawPicture(plan, sighting.view, PREVIEW).places.ball, truePlace(0, 0)),

    /** How far, along the turf, the drawn aim marker is from the true aim in the preview. */
    aimErrorCm() {
      const [x, y] = [solution.aimOffsetCm / 100, putt.lengthM];
      const aim = truePlace(x, y);
      const [error, across, along] = [
        drawPicture(plan, sighting.view, PREVIEW).places.aim,
        truePlace(x + 0.01, y),
        truePlace(x, y + 0.01),
      ].map((point) => ({ x: point.x - aim.x, y: point.y - aim.y }));
      const area = (a, b) => a.x * b.y - a.y * b.x;
      return Math.hypot(area(error, along), area(across, error)) / Math.abs(area(across, along));
    },
  };
}
