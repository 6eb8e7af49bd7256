import { LevelCapture } from '@/lib/survey/level/capture';
import { answerRead, type ReadAnswer } from '../answer';
import { playRecording } from '../play';
import type { Recording } from '../recording';

export function replay(recording: Recording, folder: string): ReadAnswer {
  const capture = new LevelCapture(null);
  playRecording(recording, folder, {
    onSample: (sample) => capture.takeSample(sample),
    onTap: (tap) => {
      // The calibration screen has no button: it takes each rest by itself.
      if (tap !== 'calibrate') capture.tap();
    },
  });
  const { outcome } = capture.state;
  if (!outcome) return { error: 'unfinished' };
  return outcome.ok ? answerRead(outcome.value, recording.stimpFt) : { error: outcome.problem };
}
