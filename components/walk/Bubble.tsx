import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADIUS, themedStyles } from '@/components/ui/theme';
import type { Viewfinder } from './useWalk';

const VIAL_SIZE = 56;
const BUBBLE_SIZE = 16;
const TRAVEL = (VIAL_SIZE - BUBBLE_SIZE) / 2 - 2;
/** The sine of the tilt, about 20°, that takes the bubble to the rim. */
const LEAN_AT_RIM = 0.35;

/** A round spirit level. Its bubble floats toward the phone's high side. */
export function Bubble({ viewfinder }: { viewfinder: SharedValue<Viewfinder> }): ReactNode {
  const styles = useStyles();
  const floating = useAnimatedStyle(() => {
    const [right, ahead] = viewfinder.get().up;
    const reach = TRAVEL / Math.max(LEAN_AT_RIM, Math.hypot(right, ahead));
    return { transform: [{ translateX: right * reach }, { translateY: -ahead * reach }] };
  });
  return (
    <View aria-hidden style={styles.vial}>
      <View style={styles.mark} />
      <Animated.View style={[styles.bubble, floating]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  vial: {
    width: VIAL_SIZE,
    height: VIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.wash,
  },
  mark: {
    position: 'absolute',
    width: VIAL_SIZE / 2,
    height: VIAL_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.text,
  },
  bubble: {
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.highlight,
  },
}));
