import { magnitude, subtract } from '@/lib/maths/vector';
import { attitudeAtRest } from '@/lib/motion/attitude';
import type { WalkCamera } from '@/types/calibration';
import type { FrameInfo } from '@/types/camera';
import type { Vector3 } from '@/types/geometry';
import { distancesAlongM } from './alongRun';
import { fitDecelerationMps2 } from './fitDeceleration';
import { levellingLens } from './levellingLens';
import { placeBySize } from './placeBySize';
import { placeOnGround } from './placeOnGround';
import { judgeRoll, type RollOutcome } from './roll';
import type { Sighting } from './sighting';

/** A ball that is dropped or tossed into place comes to rest within this, on the level. */
const LONGEST_PLACING_M = 1;

/** The one still camera that a whole run has been carried into. */
export interface Viewpoint {
  frame: FrameInfo;
  /** In the phone's axes, of any length. */
  up: Vector3;
  /** What an earlier walk learnt of the lens. It is used where the frame has no intrinsics. */
  walkCamera?: WalkCamera;
}

/** Green speed from a ball's sightings, from its release to its rest. Null if it was only put down. */
export function measureRoll(run: Sighting[], viewpoint: Viewpoint): RollOutcome | null {
  const { frame, up, walkCamera } = viewpoint;
  const attitude = attitudeAtRest(up);
  const lens = frame.intrinsics ?? levellingLens(run, frame, attitude, walkCamera);
  const roughPlaces = placeBySize(run, lens, attitude);
  if (Math.max(...distancesAlongM(roughPlaces)) < LONGEST_PLACING_M) return null;
  const places = placeOnGround(run, roughPlaces);
  if (!places) return { ok: false, problem: { cause: 'lostSight' } };

  const rollDistM = magnitude(subtract(places[places.length - 1], places[0]));
  const timesS = run.map(({ timeS }) => timeS);
  return judgeRoll(rollDistM, fitDecelerationMps2(places, timesS));
}
