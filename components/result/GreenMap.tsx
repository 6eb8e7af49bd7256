import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { PALETTES, RADIUS, SPACE, themedStyles, usePalette } from '@/components/ui/theme';
import type { SolvedPutt } from '@/types/read';
import type { Size } from '@/types/geometry';
import { fitMapView, toMap } from './mapView';
import { CupAndFlag, PuttingLine, type DrawnLine } from './PuttingLine';
import { SlopeArrows } from './SlopeArrows';
import { useRollingBall } from './useRollingBall';

const SMALLEST: Size = { width: 280, height: 240 };
const BALL_SIZE = 13;
const MOWN_STRIPES = [0, 2, 4, 6];

interface Props extends SolvedPutt {
  /** The golfer's own line, to compare with the read's. */
  secondLine?: DrawnLine;
}

/** The putt from above, with the cup at the top. It grows into whatever height is spare. */
export function GreenMap({ survey, solution, secondLine }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [size, setSize] = useState(SMALLEST);
  const { lengthM, path, aimOffsetCm } = solution;

  const lines: DrawnLine[] = secondLine ? [solution, secondLine] : [solution];
  const view = fitMapView(
    lines.flatMap((line) => [...line.path, { x: line.aimOffsetCm / 100, y: lengthM }]),
    size,
  );

  const { ball, rollAgain } = useRollingBall(path);
  const ballStyle = useAnimatedStyle(() => {
    const { x, y } = toMap(view, ball.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: ball.get().scale }] };
  });

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <View accessible role="img" aria-label="Map of the putt from above" style={styles.drawing}>
        <Svg width={size.width} height={size.height}>
          <Rect width="100%" height="100%" fill={palette.gain} opacity={0.08} />
          {MOWN_STRIPES.map((stripe) => (
            <Rect
              key={stripe}
              y={(stripe * size.height) / 7}
              width="100%"
              height={size.height / 7}
              fill={palette.gain}
              opacity={0.035}
            />
          ))}
          <SlopeArrows samples={survey.samples} lengthM={lengthM} view={view} />
          {secondLine && <PuttingLine view={view} lengthM={lengthM} isSecond {...secondLine} />}
          <PuttingLine view={view} lengthM={lengthM} path={path} aimOffsetCm={aimOffsetCm} />
          <CupAndFlag at={toMap(view, { x: 0, y: lengthM })} />
        </Svg>
      </View>
      <Animated.View style={[styles.ball, ballStyle]} />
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
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  map: {
    flexGrow: 1,
    minHeight: SMALLEST.height,
    overflow: 'hidden',
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  drawing: { position: 'absolute' },
  ball: {
    position: 'absolute',
    top: -BALL_SIZE / 2,
    left: -BALL_SIZE / 2,
    width: BALL_SIZE,
    height: BALL_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: PALETTES.dark.page,
    backgroundColor: PALETTES.light.raised,
  },
  scale: { position: 'absolute', left: SPACE.gap, bottom: SPACE.gap },
  replay: { position: 'absolute', right: 0, bottom: 0 },
}));
