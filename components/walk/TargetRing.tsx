import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '@/components/ui/theme';
import type { Target } from '@/lib/survey/walk/track/sightTarget';
import { frameToView } from '@/lib/vision/preview';
import type { Viewfinder } from './useWalk';

const SIZE = 176;
const OPEN_RADIUS = 68;
/** A little wider than each looks from waist height. */
const LOCKED_RADII = { ball: 28, cup: 50 };
const TICK_LENGTH = 14;

interface Props {
  viewfinder: SharedValue<Viewfinder>;
  lockedOn: Target | null;
}

/** Waits in the middle of the preview, and closes on the ball or cup when the camera finds it. */
export function TargetRing({ viewfinder, lockedOn }: Props): ReactNode {
  const palette = usePalette();
  const [view, setView] = useState({ width: 0, height: 0 });
  const following = useAnimatedStyle(() => {
    const { lock } = viewfinder.get();
    const middle = { x: view.width / 2, y: view.height / 2 };
    const { x, y } = lock ? frameToView(lock.sighting, lock.frame, view) : middle;
    return { transform: [{ translateX: x - middle.x }, { translateY: y - middle.y }] };
  });

  const radius = lockedOn ? LOCKED_RADII[lockedOn] : OPEN_RADIUS;
  const ticks = [radius, -radius - TICK_LENGTH]
    .map((from) => `M${from} 0h${TICK_LENGTH}M0 ${from}v${TICK_LENGTH}`)
    .join('');
  const strokes = [
    { stroke: palette.page, strokeWidth: 7 },
    { stroke: lockedOn ? palette.highlight : palette.text, strokeWidth: 3 },
  ];
  return (
    <View
      aria-hidden
      style={styles.preview}
      onLayout={({ nativeEvent: { layout } }) =>
        setView({ width: layout.width, height: layout.height })
      }
    >
      <Animated.View style={following}>
        <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          {strokes.map((stroke) => (
            <G key={stroke.strokeWidth} fill="none" strokeLinecap="round" {...stroke}>
              <Circle r={radius} />
              <Path d={ticks} />
            </G>
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
