import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useRollingBall } from '@/components/result/useRollingBall';
import { PALETTES, RADIUS } from '@/components/ui/theme';
import { BALL_RADIUS_M } from '@/lib/constants';
import { project, type PuttView } from '@/lib/overlay/project';
import type { Size, Vector3 } from '@/types/geometry';
import type { PathPoint } from '@/types/read';

const DRAWN_SIZE = 20;
/** Added to the ball's true size, so that it has an edge and still shows at the end of a long putt. */
const EXTRA_SIZE = 5;

interface Props {
  path: PathPoint[];
  /** The same path with its heights. */
  groundPath: Vector3[];
  view: SharedValue<PuttView | null>;
  preview: Size;
}

/** Rolls once when it is mounted. */
export function BallOnGreen({ path, groundPath, view, preview }: Props): ReactNode {
  const { ball } = useRollingBall(path);
  const alongM = groundPath.map((pointM) => pointM[1]);
  const heightsM = groundPath.map((pointM) => pointM[2] + BALL_RADIUS_M);

  const rolling = useAnimatedStyle(() => {
    const { x, y, scale } = ball.get();
    const puttView = view.get();
    const z = interpolate(y, alongM, heightsM, Extrapolation.CLAMP);
    const point = puttView && project([x, y, z], puttView, preview);
    if (!point) return { opacity: 0 };
    const size = scale * (2 * BALL_RADIUS_M * point.pointsPerM + EXTRA_SIZE);
    return {
      opacity: 1,
      transform: [{ translateX: point.x }, { translateY: point.y }, { scale: size / DRAWN_SIZE }],
    };
  });

  return <Animated.View style={[styles.ball, rolling]} />;
}

const styles = StyleSheet.create({
  ball: {
    position: 'absolute',
    top: -DRAWN_SIZE / 2,
    left: -DRAWN_SIZE / 2,
    width: DRAWN_SIZE,
    height: DRAWN_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: PALETTES.dark.page,
    backgroundColor: PALETTES.light.raised,
  },
});
