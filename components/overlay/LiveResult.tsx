import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_PROBLEMS } from '@/components/camera/cameraProblems';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { GlassButton } from '@/components/camera/GlassButton';
import { Shutter } from '@/components/camera/Shutter';
import { MOTION_PROBLEMS } from '@/components/capture/motionProblems';
import { Adjustments, type AdjustmentProps } from '@/components/result/Adjustments';
import { ReadFigures } from '@/components/result/ReadFigures';
import { Button } from '@/components/ui/Button';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import { PALETTES, RADIUS, SPACE } from '@/components/ui/theme';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { planGround } from '@/lib/overlay/groundPlan';
import { createOverlayJob } from '@/lib/overlay/overlayJob';
import type { Size } from '@/types/geometry';
import type { SolvedPutt } from '@/types/read';
import { BallOnGreen } from './BallOnGreen';
import { LineOnGreen } from './LineOnGreen';
import { PreviewSurface } from './PreviewSurface';
import { SightPrompt, SightStatus } from './SightPrompt';
import { ringCentre, SightRing } from './SightRing';
import { Tool, ToolRail } from './ToolRail';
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
  const { stage, view, motionProblem, takeReport, tap, restart } = useSighting({
    survey,
    solution,
  });

  const isHeld = stage === 'held';
  const isPointing = stage === 'needsBall' || stage === 'needsCup';
  const prompt = !isHeld && stage !== 'noCup' && <SightPrompt stage={stage} />;
  const isPromptInPanel = isPointing || hasLargeText;

  useEffect(() => {
    if (motionProblem) onFailure(MOTION_PROBLEMS[motionProblem].title);
  }, [motionProblem, onFailure]);

  const drawing = (
    <PreviewSurface onResize={setPreview} onTap={(point) => tap(point, preview)}>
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
      onPress={() => tap(ringCentre(preview), preview)}
      left={<Button kind="quiet" label="Cancel" onPress={() => restart('searching')} />}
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
      status={<SightStatus stage={stage} />}
      corner={<GlassButton icon="map-outline" label="Show the map" onPress={onShowMap} />}
      stage={
        <>
          {prompt && !isPromptInPanel && <View style={styles.floating}>{prompt}</View>}
          {!isPointing && tools}
        </>
      }
      controls={isPointing ? shutter : footer}
    >
      {!isPointing && isAdjusting && (
        <Adjustments
          solution={solution}
          onStimpChange={onStimpChange}
          onLengthChange={onLengthChange}
        />
      )}
      {!isPointing && <ReadFigures solution={solution} isBrief />}
      {isPromptInPanel && prompt}
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  floating: {
    marginHorizontal: SPACE.gap,
    marginBottom: SPACE.small,
    padding: SPACE.gap,
    borderRadius: RADIUS.hero,
    backgroundColor: PALETTES.dark.glass,
    pointerEvents: 'none',
  },
});
