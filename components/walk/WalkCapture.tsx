import { useState, type ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { CameraShell } from '@/components/camera/CameraShell';
import { useCameraAccess } from '@/components/camera/useCameraAccess';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import { PlumbOnlyScreen } from '@/components/plumb/PlumbOnlyScreen';
import { Button } from '@/components/ui/Button';
import type { Survey } from '@/types/read';
import { Surveying } from './Surveying';
import { useWalk } from './useWalk';
import { WalkSteps } from './WalkSteps';
import { walkProblems, type WalkProblem } from './walkProblems';

/** A level read gets round these. */
const CAMERA_TROUBLES: WalkProblem[] = ['dark', 'faint', 'lost', 'unreadable', 'cameraFailed'];

interface Props {
  onSurvey: (survey: Survey, lastTapAt: Date) => void;
  onUseLevel: () => void;
  onClose: () => void;
}

function Attempt({
  onSurvey,
  onUseLevel,
  onClose,
  onRestart,
}: Props & { onRestart: () => void }): ReactNode {
  const units = useUnits();
  const live = useWalk();
  const { problem } = live;
  const { outcome } = live.status;

  if (problem) {
    return (
      <CaptureProblem problem={walkProblems(units)[problem]} onRetry={onRestart} onClose={onClose}>
        {CAMERA_TROUBLES.includes(problem) && (
          <Button kind="outlined" label="Use a level read" onPress={onUseLevel} />
        )}
      </CaptureProblem>
    );
  }
  if (outcome?.ok) {
    return (
      <Surveying walk={outcome.value} onSurvey={onSurvey} onProblem={live.fail} onClose={onClose} />
    );
  }
  return <WalkSteps live={live} onRestart={onRestart} onUseLevel={onUseLevel} onClose={onClose} />;
}

/** Surveys a putt by walking it with the camera. Without one, only the plumb is offered. */
export function WalkCapture(props: Props): ReactNode {
  const { access } = useCameraAccess();
  const [attempt, setAttempt] = useState(0);

  if (access === 'denied' || access === 'absent') {
    return (
      <PlumbOnlyScreen access={access} onLevelRead={props.onUseLevel} onClose={props.onClose} />
    );
  }
  // One permission prompt at a time: the sensors' comes once the camera's is answered.
  if (access === 'asking') return <CameraShell onClose={props.onClose} />;
  return <Attempt key={attempt} {...props} onRestart={() => setAttempt(attempt + 1)} />;
}
