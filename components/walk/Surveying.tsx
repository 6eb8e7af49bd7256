import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/components/app/services';
import { useIsForeground } from '@/components/app/useIsForeground';
import { CameraShell } from '@/components/camera/CameraShell';
import { Prompt } from '@/components/camera/Prompt';
import { isPastReadLimit } from '@/components/read/readLimit';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import { surveyWalk, type SurveyFault, type WalkSurvey } from '@/lib/survey/walk/solve/surveyWalk';
import type { Walk } from '@/lib/survey/walk/walk';
import { calibrationChanged } from '@/store/calibration';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { Outcome } from '@/types/outcome';
import type { Survey } from '@/types/read';
import { runInSlices } from './runInSlices';
import type { WalkProblem } from './walkProblems';

interface Props {
  walk: Walk;
  onSurvey: (survey: Survey, lastTapAt: Date) => void;
  onProblem: (problem: WalkProblem) => void;
  onClose: () => void;
}

function Progress({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stage}>
      <Text aria-hidden variant="giant" tone="accent" centred>
        {percent}%
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Reading the green"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Prompt
        step="surveying"
        title="Reading the green"
        detail="Working out the slope from your walk."
      />
    </View>
  );
}

/** Turns a finished walk into a survey while it shows progress, and stores what it learnt of the phone. */
export function Surveying({ walk, onSurvey, onProblem, onClose }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { now } = useServices();
  const known = useAppSelector(({ calibration }) => calibration.walk);
  const [work] = useState(() => surveyWalk(walk, known));
  const isForeground = useIsForeground();
  const [percent, setPercent] = useState(0);

  const showProgress = useEffectEvent((share: number, startedAt: Date) => {
    if (isPastReadLimit(startedAt, now())) onProblem('tookTooLong');
    else setPercent(Math.round(100 * share));
  });
  const finish = useEffectEvent((outcome: Outcome<WalkSurvey, SurveyFault>, startedAt: Date) => {
    if (!outcome.ok) return onProblem(outcome.problem);
    const { survey, calibration } = outcome.value;
    if (calibration) dispatch(calibrationChanged({ walk: calibration }));
    onSurvey(survey, startedAt);
  });

  // A call or lock only pauses the work, and its time limit starts again on return.
  useEffect(() => {
    if (!isForeground) return;
    const startedAt = now();
    return runInSlices(
      work,
      (share) => showProgress(share, startedAt),
      (outcome) => finish(outcome, startedAt),
    );
  }, [isForeground, now, work]);

  return <CameraShell onClose={onClose} stage={<Progress percent={percent} />} />;
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, justifyContent: 'center', gap: SPACE.section, padding: 2 * SPACE.gutter },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  bar: { flex: 1, backgroundColor: palette.highlight },
}));
