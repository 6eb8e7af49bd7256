import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CAMERA_PROBLEMS } from '@/components/camera/cameraProblems';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { GlassButton } from '@/components/camera/GlassButton';
import { Prompt } from '@/components/camera/Prompt';
import { Shutter } from '@/components/camera/Shutter';
import { StatusPill } from '@/components/camera/StatusPill';
import { Tool } from '@/components/camera/Tool';
import { MOTION_PROBLEMS } from '@/components/capture/motionProblems';
import { Adjustments, type AdjustmentProps } from '@/components/result/Adjustments';
import { ReadFigures } from '@/components/result/ReadFigures';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import { SPACE } from '@/components/ui/theme';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { planGround } from '@/lib/overlay/groundPlan';
import { createOverlayJob } from '@/lib/overlay/overlayJob';
import type { Size } from '@/types/geometry';
import type { SolvedPutt } from '@/types/read';
import { BallOnGreen } from './BallOnGreen';
import { BallRing } from './BallRing';
import { FloatingHint, FloatingPrompt } from './floating';
import { LineOnGreen } from './LineOnGreen';
import { PreviewSurface } from './PreviewSurface';
import { ringCentre, SightRing } from './SightRing';
import { SIGHT_WORDS } from './sightWords';
import { ToolRail } from './ToolRail';
import { useSighting } from './useSighting';

interface Props extends SolvedPutt, AdjustmentProps {
  footer?: ReactNode;
  onPlumb: () => void;
  onShowMap: () => void;
  /** The camera or the sensors have stopped, for this cause. */
  onFailure: (cause: string) => void;
}

/** The Result over the live view. Its figures show at once, and its line once the putt is sighted. */
export function LiveResult({
  survey,
  solution,
  footer,
  onPlumb,
  onShowMap,
  onFailure,
  onStimpChange,
  onLengthChange,
}: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  const isMotionReduced = useIsMotionReduced();
  const [preview, setPreview] = useState<Size>({ width: 0, height: 0 });
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [replayCount, setReplayCount] = useState(0);
  const job = useMemo(() => createOverlayJob(solution.lengthM), [solution.lengthM]);
  const plan = useMemo(() => planGround({ survey, solution }), [survey, solution]);
  const { stage, view, ballPlace, motionProblem, takeReport, tap, restart } = useSighting(
    { survey, solution },
    preview,
  );

  const { status, hint, prompt } = SIGHT_WORDS[stage];
  const isHeld = stage === 'held';
  /** The golfer chose Sight. At no other time do the figures or their actions give way. */
  const isPointing = stage === 'needsBall' || stage === 'needsCup';
  const isPromptInPanel = isPointing || hasLargeText;

  useEffect(() => {
    if (motionProblem) onFailure(MOTION_PROBLEMS[motionProblem].title);
  }, [motionProblem, onFailure]);

  const drawing = (
    <PreviewSurface onResize={setPreview} onTap={tap}>
      {isHeld && <LineOnGreen plan={plan} solution={solution} view={view} preview={preview} />}
      {isHeld && (
        <BallOnGreen
          key={replayCount}
          path={solution.path}
          groundPath={plan.path}
          view={view}
          preview={preview}
        />
      )}
      {(stage === 'noCup' || stage === 'needsCup') && <BallRing place={ballPlace} />}
      {isPointing && <SightRing preview={preview} />}
    </PreviewSurface>
  );
  const tools = (
    <ToolRail>
      {isHeld && !isMotionReduced && (
        <Tool icon="play-outline" label="Replay" onPress={() => setReplayCount(replayCount + 1)} />
      )}
      <Tool icon="locate-outline" label="Sight" onPress={() => restart('needsBall')} />
      <Tool icon="pin-outline" label="Plumb" onPress={onPlumb} />
      <Tool
        icon="options-outline"
        label="Adjust"
        isOpen={isAdjusting}
        onPress={() => setIsAdjusting(!isAdjusting)}
      />
    </ToolRail>
  );
  const shutter = (
    <Shutter
      label={stage === 'needsBall' ? 'Ball' : 'Cup'}
      onPress={() => tap(ringCentre(preview))}
      left={<Tool icon="close-outline" label="Cancel" onPress={() => restart('searching')} />}
    />
  );

  return (
    <CameraScreen
      job={job}
      onReport={takeReport}
      onFailure={() => onFailure(CAMERA_PROBLEMS.failed.title)}
      fallback={<Button kind="outlined" label="Show the map" onPress={onShowMap} />}
      onClose={router.back}
      mayLock={!isHeld}
      overlay={drawing}
      status={<StatusPill {...status} />}
      corner={<GlassButton icon="map-outline" label="Show the map" onPress={onShowMap} />}
      stage={
        <>
          {hint && !hasLargeText && <FloatingHint words={hint} />}
          {prompt && !isPromptInPanel && <FloatingPrompt {...prompt} />}
          {!isPointing && tools}
        </>
      }
      controls={
        <DoubleTapGuard step={isPointing ? stage : 'read'} style={styles.controls}>
          {isPointing ? shutter : footer}
        </DoubleTapGuard>
      }
    >
      {!isPointing && isAdjusting && (
        <Adjustments
          solution={solution}
          onStimpChange={onStimpChange}
          onLengthChange={onLengthChange}
        />
      )}
      {!isPointing && (
        <ReadFigures
          solution={solution}
          isBrief
          announcedFirst={`${prompt?.title ?? status.label}.`}
        />
      )}
      {prompt && isPromptInPanel && <Prompt step="sight" {...prompt} isSilent={!isPointing} />}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACE.small } });
