import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { useUnits } from '@/components/app/useUnits';
import { Shutter } from '@/components/camera/Shutter';
import { Tool } from '@/components/camera/Tool';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useAppSelector } from '@/store/hooks';
import type { Survey } from '@/types/read';
import { levelProblems } from './levelProblems';
import { LevelSteps } from './LevelSteps';
import { useLevelCapture } from './useLevelCapture';

interface Props {
  onSurvey: (survey: Survey, lastTapAt: Date) => void;
  onUseWalk: () => void;
  onClose: () => void;
}

/** Surveys a putt with the phone on the grass, calibrating it first if it never has been. */
export function LevelRead({ onSurvey, onUseWalk, onClose }: Props): ReactNode {
  const { now } = useServices();
  const units = useUnits();
  const storedCalibration = useAppSelector(({ calibration }) => calibration.level);
  const { state, problem, tap, restart } = useLevelCapture(storedCalibration);
  const { calibration, outcome, phone, step } = state;
  const lastTapAt = useRef(now());

  const finish = useEffectEvent((survey: Survey) => onSurvey(survey, lastTapAt.current));
  useEffect(() => {
    if (outcome?.ok) finish(outcome.value);
  }, [outcome]);

  function pressShutter(): void {
    lastTapAt.current = now();
    tap();
  }

  const startOver = (): void => restart(calibration);

  if (problem) {
    return (
      <CaptureProblem
        problem={levelProblems(units)[problem]}
        onRetry={startOver}
        onClose={onClose}
      />
    );
  }

  const shutter = { onPress: pressShutter, disabled: phone === 'awaited' };
  const walkButton = <Tool icon="swap-horizontal-outline" label="Walk read" onPress={onUseWalk} />;
  const restartButton = <Tool icon="refresh-outline" label="Restart" onPress={startOver} />;
  const controls = {
    calibrate: walkButton,
    ball: <Shutter label="Mark" {...shutter} left={walkButton} />,
    cup: <Shutter label="Hole" {...shutter} left={restartButton} />,
  };
  return (
    <LevelSteps
      state={state}
      controls={<DoubleTapGuard step={step}>{controls[step]}</DoubleTapGuard>}
      onClose={onClose}
    >
      {step === 'ball' && (
        <Button kind="quiet" label="New case? Calibrate again" onPress={() => restart(null)} />
      )}
    </LevelSteps>
  );
}
