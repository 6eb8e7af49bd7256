import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AccessGate } from '@/components/access/AccessGate';
import { useHaptics } from '@/components/app/useHaptics';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { Prompt } from '@/components/camera/Prompt';
import { Shutter } from '@/components/camera/Shutter';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import { MOTION_PROBLEMS } from '@/components/capture/motionProblems';
import { isTooCloseToCall } from '@/lib/putt/sureBreak';
import { reads } from '@/store/collections';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRead } from '@/store/reads';
import type { Read } from '@/types/read';
import { PlumbLine } from './PlumbLine';
import { SideArrow, type Side } from './SideArrow';
import { usePlumb } from './usePlumb';

function sideOf(read: Read): Side {
  if (isTooCloseToCall(read)) return { toward: null, label: 'Too close to call' };
  if (read.breakDir === 'straight') return { toward: null, label: 'Straight' };
  return { toward: read.breakDir, label: `Breaks ${read.breakDir}` };
}

function PlumbOverRead({ read }: { read: Read }): ReactNode {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  const { leanDeg, isUpright, plumb, problem, retry } = usePlumb();

  function save(): void {
    dispatch(reads.saved([{ ...read, plumbDeg: plumb.leanDeg }]));
    playHaptic('tick');
    router.back();
  }

  if (problem) {
    return (
      <CaptureProblem problem={MOTION_PROBLEMS[problem]} onRetry={retry} onClose={router.back} />
    );
  }
  return (
    <CameraScreen
      onClose={router.back}
      overlay={<PlumbLine leanDeg={leanDeg} />}
      status={<SideArrow {...sideOf(read)} />}
      controls={<Shutter label="Done" disabled={!isUpright} onPress={save} />}
    >
      <Prompt
        step="plumb"
        title={isUpright ? 'Hang the line over the ball' : 'Hold the phone upright'}
        detail="From behind the ball, see how the green leans against true vertical."
        brief="It is true vertical"
      />
    </CameraScreen>
  );
}

/** `/plumb?readId=ID`: a true vertical over the live view, with the way that read breaks. */
export function PlumbScreen(): ReactNode {
  const { readId } = useLocalSearchParams<{ readId: string }>();
  const read = useAppSelector((state) => selectRead(state, readId));
  return (
    <AccessGate feature="plumb">
      {read ? <PlumbOverRead read={read} /> : <Redirect href="/" />}
    </AccessGate>
  );
}
