import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { usePalette } from '@/components/ui/theme';
import { drawTrack } from '@/lib/speed/drawTrack';
import type { LiveTrack } from './useRollCapture';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A ring round the ball and the line that it has run, over the preview and edged in black. */
export function RollTrack({ track }: { track: SharedValue<LiveTrack | null> }): ReactNode {
  const palette = usePalette();
  const [view, setView] = useState({ width: 0, height: 0 });
  const outline = useDerivedValue(() => {
    const latest = track.get();
    return latest ? drawTrack(latest.sightings, latest.frame, view) : '';
  });
  const edge = useAnimatedProps(() => ({ d: outline.get() }));
  const line = useAnimatedProps(() => ({ d: outline.get() }));
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setView({ width: layout.width, height: layout.height })
      }
    >
      <Svg width={view.width} height={view.height}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <AnimatedPath animatedProps={edge} stroke={palette.page} strokeWidth={7} />
          <AnimatedPath animatedProps={line} stroke={palette.highlight} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}
