import type { Roll } from '@/lib/speed/roll';
import { RollCapture } from '@/lib/speed/RollCapture';
import { rollJob } from '@/lib/speed/rollJob';
import { playRecording } from '../play';
import type { Recording } from '../recording';

export function replay(recording: Recording, folder: string): Roll | { error: string } {
  const capture = new RollCapture();
  let state: ReturnType<typeof rollJob.start> | undefined;
  playRecording(recording, folder, {
    onSample: (sample) => capture.addSample(sample),
    // A roll starts by itself.
    onTap: () => {},
    onFrame: (frame) => {
      state ??= rollJob.start(frame);
      capture.addReport({ frame, findings: rollJob.step(state, frame) });
    },
  });
  const { stage, outcome } = capture;
  if (!outcome) return { error: `the recording ended while ${stage}` };
  return outcome.ok ? outcome.value : { error: outcome.problem.cause };
}
