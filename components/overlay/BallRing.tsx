import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/components/ui/theme';
import type { Point } from '@/types/geometry';

const REACH = 18;
const RING = { cx: REACH, cy: REACH, r: 14, fill: 'none' };

/** Shows which ball was taken, while its cup is still wanted. */
export function BallRing({ place }: { place: SharedValue<Point | null> }): ReactNode {
  const palette = usePalette();
  const onBall = useAnimatedStyle(() => {
    const point = place.get();
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });
  return (
    <Animated.View style={[styles.ring, onBall]}>
      <Svg width={2 * REACH} height={2 * REACH}>
        <Circle {...RING} stroke={palette.page} strokeWidth={5} />
        <Circle {...RING} stroke={palette.highlight} strokeWidth={2} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', left: -REACH, top: -REACH } });
