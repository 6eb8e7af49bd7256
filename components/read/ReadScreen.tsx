import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AccessGate } from '@/components/access/AccessGate';
import { useServices } from '@/components/app/services';
import { CaptureProblem, type ProblemText } from '@/components/capture/CaptureProblem';
import { LevelRead } from '@/components/level/LevelRead';
import { WalkCapture } from '@/components/walk/WalkCapture';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { readComputed } from '@/store/reads';
import { settingsChanged } from '@/store/settings';
import type { ReadMethod, Survey } from '@/types/read';
import { isPastReadLimit, TOOK_TOO_LONG } from './readLimit';

const NO_PUTT_DROPS: ProblemText = {
  ...TOOK_TOO_LONG,
  icon: 'help-outline',
  message:
    'No putt reaches the cup over the slope that was measured. Nothing was saved or counted.',
};

function Reading(): ReactNode {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  const method = useAppSelector(({ settings }) => settings.readMethod);
  const [problem, setProblem] = useState<ProblemText | null>(null);

  function finish(survey: Survey, lastTapAt: Date): void {
    if (isPastReadLimit(lastTapAt, now())) return setProblem(TOOK_TOO_LONG);
    const read = dispatch(readComputed(survey, method));
    if (read) router.replace(`/result/${read.id}`);
    else setProblem(NO_PUTT_DROPS);
  }

  function switchTo(readMethod: ReadMethod): void {
    dispatch(settingsChanged({ readMethod }));
  }

  if (problem) {
    return (
      <CaptureProblem problem={problem} onRetry={() => setProblem(null)} onClose={router.back} />
    );
  }
  return method === 'walk' ? (
    <WalkCapture onSurvey={finish} onUseLevel={() => switchTo('level')} onClose={router.back} />
  ) : (
    <LevelRead onSurvey={finish} onUseWalk={() => switchTo('walk')} onClose={router.back} />
  );
}

/** One read, from its capture to its stored result. */
export function ReadScreen(): ReactNode {
  return (
    <AccessGate feature="read">
      <Reading />
    </AccessGate>
  );
}
