import { LevelCapture } from '@/lib/survey/level/capture';
import { UNCALIBRATED } from '@/store/calibration';
import { playCapture } from '../simulator/playCapture';

/** What a simulated phone stores once its golfer has been through the level calibration. */
export function calibratePhone(setup) {
  const capture = new LevelCapture(null);
  playCapture('calibration', setup, { onSample: (sample) => capture.takeSample(sample) });
  return { ...UNCALIBRATED, level: capture.state.calibration };
}
