import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useHaptics } from '@/components/app/useHaptics';
import { useUnits } from '@/components/app/useUnits';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { cancelSlope, type RollOutcome, type RollProblem } from '@/lib/speed/roll';
import { RollCamera } from './RollCamera';
import { describeRollProblem } from './rollProblems';
import { RollResult, type Rolls } from './RollResult';
import { useSetSpeed } from './useSetSpeed';

const leave = (): void => router.dismissTo('/speed');

/** A roll out, its result, and a roll back if the golfer wants one. Nothing is kept until Save. */
export function RollScreen(): ReactNode {
  const navigation = useNavigation();
  const units = useUnits();
  const playHaptic = useHaptics();
  const { save } = useSetSpeed();
  const [rolls, setRolls] = useState<Rolls | null>(null);
  const [isRollingBack, setIsRollingBack] = useState(false);
  const [problem, setProblem] = useState<RollProblem | null>(null);
  const [isAskingToLeave, setIsAskingToLeave] = useState(false);

  function showResult(): void {
    setProblem(null);
    setIsRollingBack(false);
  }

  /** One step back: a roll back is given up without the first roll, and a result only when asked. */
  function close(): void {
    if (isRollingBack) showResult();
    else if (rolls) setIsAskingToLeave(true);
    else leave();
  }

  // Android's back button and iOS's swipe do as Close does. Saving, leaving and links get through.
  usePreventRemove(rolls !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') close();
    else navigation.dispatch(action);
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
    <>
      <RollResult
        rolls={rolls}
        onSave={() => saveRolls(rolls)}
        onRollBack={() => setIsRollingBack(true)}
        onStartAgain={() => setRolls(null)}
        onClose={close}
      />
      {isAskingToLeave && (
        <ConfirmSheet
          title="Leave without saving?"
          message="Your green speed will stay as it was."
          confirmLabel="Discard measurement"
          onConfirm={leave}
          onCancel={() => setIsAskingToLeave(false)}
        />
      )}
    </>
  );
}
