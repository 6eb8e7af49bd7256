import type { ReactNode } from 'react';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { Prompt } from '@/components/camera/Prompt';
import { StatusPill } from '@/components/camera/StatusPill';
import { StepCounter } from '@/components/camera/StepCounter';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { targetOf, type WalkStatus } from '@/lib/survey/walk/capture/walkInProgress';
import { walkJob } from '@/lib/survey/walk/track/walkJob';
import { useAppSelector } from '@/store/hooks';
import { TargetRing } from './TargetRing';
import type { LiveWalk } from './useWalk';
import { WalkControls } from './WalkControls';
import { WALK_FRAME_SIZE } from './walkFrameSize';
import { WalkStrip } from './WalkStrip';
import { READ_NOW_DETAIL, STEP_WORDS, WARNINGS } from './walkWords';

interface Props {
  live: LiveWalk;
  onRestart: () => void;
  onUseLevel: () => void;
  onClose: () => void;
}

function WalkPill({ step, isLocked, warning }: WalkStatus): ReactNode {
  const { seeking, locked } = STEP_WORDS[step];
  const news = warning ? WARNINGS[warning] : isLocked ? locked : null;
  useAnnouncement(news);
  if (!news) return <StatusPill label={seeking} />;
  return <StatusPill kind={warning ? 'warning' : 'good'} label={news} />;
}

/** Mark, walk out and walk back, over the live camera. */
export function WalkSteps({ live, onRestart, onUseLevel, onClose }: Props): ReactNode {
  const { walk, status, viewfinder } = live;
  const { step } = status;
  const words = STEP_WORDS[step];
  const isPhoneKnown = useAppSelector(({ calibration }) => calibration.walk !== null);
  const canReadNow = isPhoneKnown && step === 'back';
  const detail = canReadNow ? READ_NOW_DETAIL : words.detail;

  return (
    <CameraScreen
      job={walkJob}
      frameSize={WALK_FRAME_SIZE}
      onReport={live.takeReport}
      isFocusLocked={step !== 'mark'}
      onFailure={() => live.fail('cameraFailed')}
      onClose={onClose}
      status={<WalkPill {...status} />}
      corner={<StepCounter step={words.number} of={STEP_WORDS.back.number} />}
      overlay={
        <TargetRing viewfinder={viewfinder} lockedOn={status.isLocked ? targetOf(step) : null} />
      }
      stage={<WalkStrip walk={walk} viewfinder={viewfinder} />}
      controls={
        <WalkControls
          live={live}
          canReadNow={canReadNow}
          onRestart={onRestart}
          onUseLevel={onUseLevel}
        />
      }
    >
      <Prompt step={`walk-${step}`} title={words.title} detail={detail} brief={words.brief} />
    </CameraScreen>
  );
}
