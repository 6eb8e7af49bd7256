import { measureLeg } from '@/lib/survey/level/leg';
import type { MotionSample } from '@/types/motion';
import { playRecording } from '../play';
import type { Recording } from '../recording';

/** A leg's recording has a half-second pause centred on each of its two taps. */
const HALF_PAUSE_S = 0.25;

export function replay(
  recording: Recording,
  folder: string,
): { lengthM: number; doubtM: number } | { error: string } {
  const samples: MotionSample[] = [];
  playRecording(recording, folder, { onSample: (sample) => samples.push(sample), onTap: () => {} });

  const [mark, hole] = recording.taps;
  const [liftedAtS, landedAtS] = [mark.t + HALF_PAUSE_S, hole.t - HALF_PAUSE_S];
  const leg = measureLeg({
    restBefore: samples.filter(({ timeS }) => timeS <= liftedAtS),
    carried: samples.filter(({ timeS }) => timeS > liftedAtS && timeS < landedAtS),
    restAfter: samples.filter(({ timeS }) => timeS >= landedAtS),
  });
  if (!leg) return { error: 'too few samples' };
  return { lengthM: Math.hypot(leg.moveM.x, leg.moveM.y), doubtM: leg.doubtM };
}
