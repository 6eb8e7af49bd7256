import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/store/hooks';
import { levelProblems } from './levelProblems';
import { LevelSteps } from './LevelSteps';
import { useLevelCapture } from './useLevelCapture';

function Calibrating(): ReactNode {
  const units = useUnits();
  const { state, problem, restart } = useLevelCapture(null);
  if (!problem) return <LevelSteps state={state} onClose={router.back} />;
  return (
    <CaptureProblem
      problem={levelProblems(units)[problem]}
      onRetry={() => restart(null)}
      onClose={router.back}
    />
  );
}

/** Calibration on its own. The stored one stands until a new one has passed its checks. */
export function CalibrateScreen(): ReactNode {
  const stored = useAppSelector(({ calibration }) => calibration.level);
  const [storedAtFirst] = useState(stored);
  if (stored === storedAtFirst) return <Calibrating />;
  return (
    <Screen frame="bare">
      <Notice
        icon="checkmark"
        title="Calibrated"
        message="This phone now knows true level. Calibrate again if you change its case, or add a grip or a wallet."
      />
      <Button label="Done" onPress={router.back} />
    </Screen>
  );
}
