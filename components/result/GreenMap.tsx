import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import type { Point } from '@/types/geometry';
import type { SolvedPutt } from '@/types/read';
import { MapBall, MapFrame, SMALLEST_MAP } from './MapFrame';
import { fitMapView, toMap } from './mapView';
import { AimRange, CupAndFlag, PuttingLine, type DrawnLine } from './PuttingLine';
import { SlopeArrows } from './SlopeArrows';
import { useRollingBall } from './useRollingBall';

interface Props extends SolvedPutt {
  /** The golfer's own line, to compare with the read's. */
  secondLine?: DrawnLine;
}

/** The putt from above, with the cup at the top. */
export function GreenMap({ survey, solution, secondLine }: Props): ReactNode {
  const [size, setSize] = useState(SMALLEST_MAP);
  const { lengthM, path, aimOffsetCm, aimRangeCm } = solution;
  const besideCup = (offsetCm: number): Point => ({ x: offsetCm / 100, y: lengthM });
  const [leftmost, rightmost] = [aimOffsetCm - aimRangeCm, aimOffsetCm + aimRangeCm].map(besideCup);

  const lines: DrawnLine[] = secondLine ? [solution, secondLine] : [solution];
  const view = fitMapView(
    [leftmost, rightmost, ...lines.flatMap((line) => [...line.path, besideCup(line.aimOffsetCm)])],
    size,
  );

  const { ball, rollAgain } = useRollingBall(path);
  const ballStyle = useAnimatedStyle(() => {
    const { x, y } = toMap(view, ball.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: ball.get().scale }] };
  });

  const drawing = (
    <>
      <SlopeArrows samples={survey.samples} lengthM={lengthM} view={view} />
      <AimRange left={toMap(view, leftmost)} right={toMap(view, rightmost)} />
      {secondLine && <PuttingLine view={view} lengthM={lengthM} isSecond {...secondLine} />}
      <PuttingLine view={view} lengthM={lengthM} path={path} aimOffsetCm={aimOffsetCm} />
      <CupAndFlag at={toMap(view, { x: 0, y: lengthM })} />
    </>
  );

  return (
    <MapFrame label="Map of the putt from above" size={size} onResize={setSize} drawing={drawing}>
      <MapBall style={ballStyle} />
      {view.stretch > 1 && (
        <Text variant="hint" tone="secondary" maxFontSizeMultiplier={1.2} style={styles.scale}>
          Width ×{view.stretch}
        </Text>
      )}
      {rollAgain && (
        <IconButton
          icon="play"
          label="Roll the ball again"
          onPress={rollAgain}
          style={styles.replay}
        />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: SPACE.gap, bottom: SPACE.gap },
  replay: { position: 'absolute', right: 0, bottom: 0 },
});
