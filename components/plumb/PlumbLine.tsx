import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '@/components/ui/theme';

/** Tall enough to reach past both ends of any phone. The drawing turns about its centre. */
const WIDTH = 300;
const HEIGHT = 1200;

const VERTICAL = `M0 ${-HEIGHT / 2} V-14 l10 14 l-10 14 l-10 -14 l10 -14 M0 14 V${HEIGHT / 2}`;
const LEVEL = 'M-140 0 H-36 M36 0 H140 M-140 -7 v14 M140 -7 v14 M-88 -4 v8 M88 -4 v8';
const BOB = 'M-4 -30 h8 v8 l13 12 l-17 52 l-17 -52 l13 -12 z';
const BOB_SHADE = 'M0 -30 h4 v8 l13 12 l-17 52 z';
const STRING = `M0 ${-HEIGHT / 2} V-30`;

interface Props {
  leanDeg: SharedValue<number | null>;
  /** Ends the line in a bob, over a rule that lies as the phone's edge does. For use with no camera. */
  hasBob?: boolean;
}

/** A true vertical and a true level through the middle of its parent. Faint until it is upright. */
export function PlumbLine({ leanDeg, hasBob }: Props): ReactNode {
  const palette = usePalette();
  const hanging = useAnimatedStyle(() => ({
    opacity: leanDeg.get() === null ? 0.25 : 1,
    transform: [{ rotate: `${(-(leanDeg.get() ?? 0)).toFixed(3)}deg` }],
  }));
  const line = hasBob ? STRING : VERTICAL;

  return (
    <View aria-hidden style={styles.centred}>
      {hasBob && <View style={[styles.edge, { backgroundColor: palette.outline }]} />}
      <Animated.View style={hanging}>
        <Svg
          width={WIDTH}
          height={HEIGHT}
          viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}
        >
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={line + LEVEL} stroke={palette.page} strokeWidth={4.5} />
            <Path d={LEVEL} stroke={palette.text} strokeWidth={1.5} />
            <Path d={line} stroke={palette.highlight} strokeWidth={2} />
          </G>
          {hasBob && (
            <>
              <Circle r={62} fill={palette.wash} stroke={palette.accentBorder} />
              <Path d={BOB} fill={palette.highlight} />
              <Path d={BOB_SHADE} fill={palette.page} opacity={0.25} />
            </>
          )}
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: '50%', left: 0, right: 0, height: 1 },
  centred: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
