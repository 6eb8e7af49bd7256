import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useHaptics } from '@/components/app/useHaptics';
import { useUnits } from '@/components/app/useUnits';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import { cancelSlope, type RollOutcome, type RollProblem } from '@/lib/speed/roll';
import { RollCamera } from './RollCamera';
import { describeRollProblem } from './rollProblems';
import { RollResult, type Rolls } from './RollResult';
import { useSetSpeed } from './useSetSpeed';

/** A roll out, its result, and a roll back if the golfer wants one. Nothing is kept until Save. */
export function RollScreen(): ReactNode {
  const navigation = useNavigation();
  const units = useUnits();
  const playHaptic = useHaptics();
  const { save } = useSetSpeed();
  const [rolls, setRolls] = useState<Rolls | null>(null);
  const [isRollingBack, setIsRollingBack] = useState(false);
  const [problem, setProblem] = useState<RollProblem | null>(null);

  function showResult(): void {
    setProblem(null);
    setIsRollingBack(false);
  }

  // Android's back button and iOS's swipe give up the roll back, and not the first roll with it.
  // A link into the app closes every screen first, and must get through.
  usePreventRemove(isRollingBack, ({ data: { action } }) => {
    if (action.type === 'POP_TO_TOP') navigation.dispatch(action);
    else showResult();
  });

  function takeOutcome(outcome: RollOutcome): void {
    if (!outcome.ok) return setProblem(outcome.problem);
    const roll = outcome.value;
    const mean = rolls ? cancelSlope(rolls.out, roll) : outcome;
    if (!mean.ok) return setProblem(mean.problem);
    setRolls(
      rolls ? { ...rolls, back: roll, mean: mean.value } : { out: roll, back: null, mean: roll },
    );
    playHaptic('success');
    showResult();
  }

  function saveRolls({ back, mean }: Rolls): void {
    save({ ...mean, method: back ? 'rollback' : 'roll', preset: null });
    router.dismissAll();
  }

  const close = isRollingBack ? showResult : () => router.dismissTo('/speed');

  if (problem) {
    const text = describeRollProblem(problem, units);
    const message = isRollingBack ? `${text.message} Your first roll is kept.` : text.message;
    return (
      <CaptureProblem
        problem={{ ...text, message }}
        onRetry={() => setProblem(null)}
        onClose={close}
      />
    );
  }
  if (!rolls || isRollingBack) {
    return <RollCamera way={rolls ? 'back' : 'out'} onOutcome={takeOutcome} onClose={close} />;
  }
  return (
    <RollResult
      rolls={rolls}
      onSave={() => saveRolls(rolls)}
      onRollBack={() => setIsRollingBack(true)}
      onStartAgain={() => setRolls(null)}
      onClose={close}
    />
  );
}
