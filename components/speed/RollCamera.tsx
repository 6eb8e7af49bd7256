import type { ReactNode } from 'react';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { Prompt } from '@/components/camera/Prompt';
import { StatusPill } from '@/components/camera/StatusPill';
import { StepCounter } from '@/components/camera/StepCounter';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import { MOTION_PROBLEMS } from '@/components/capture/motionProblems';
import { Button } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { RollOutcome } from '@/lib/speed/roll';
import { rollJob } from '@/lib/speed/rollJob';
import { RollTrack } from './RollTrack';
import { useRollCapture } from './useRollCapture';

const STATUSES = {
  unsteady: { label: 'Hold still', kind: 'warning' },
  blind: { label: 'Can’t see turf', kind: 'warning' },
  looking: { label: 'No ball yet', kind: 'plain' },
  ready: { label: 'Ball found', kind: 'good' },
  rolling: { label: 'Rolling', kind: 'plain' },
} as const;

const WAYS = {
  out: { title: 'Roll it out', detail: 'Send it 8–15 ft, from a pace behind.' },
  back: { title: 'Roll it back', detail: 'From the far end, on the same line.' },
};

const WHILE_ROLLING = { title: 'Hold still', detail: 'Keep the ball in view until it stops.' };

interface Props {
  way: keyof typeof WAYS;
  onOutcome: (outcome: RollOutcome) => void;
  onClose: () => void;
}

/** Films one roll. It has no shutter, since the golfer has no hand to spare. */
export function RollCamera({ way, onOutcome, onClose }: Props): ReactNode {
  const { stage, track, motionProblem, takeReport, restart } = useRollCapture(onOutcome);
  // The prompt speaks for the other two stages.
  useAnnouncement(stage === 'looking' || stage === 'rolling' ? null : STATUSES[stage].label);

  if (motionProblem) {
    return (
      <CaptureProblem
        problem={MOTION_PROBLEMS[motionProblem]}
        onRetry={restart}
        onClose={onClose}
      />
    );
  }
  return (
    <CameraScreen
      job={rollJob}
      isUnderexposed
      onReport={takeReport}
      onFailure={restart}
      onClose={onClose}
      fallback={way === 'out' && <Button label="Use a preset" kind="outlined" onPress={onClose} />}
      overlay={<RollTrack track={track} />}
      status={<StatusPill {...STATUSES[stage]} />}
      corner={<StepCounter step={way === 'out' ? 1 : 2} of={2} />}
    >
      <Prompt step={`roll-${way}`} {...(stage === 'rolling' ? WHILE_ROLLING : WAYS[way])} />
    </CameraScreen>
  );
}
