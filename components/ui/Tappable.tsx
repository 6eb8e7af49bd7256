import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsMotionReduced } from './reducedMotion';
import { TOUCH_TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and a visible press. */
export function Tappable({ style, role = 'button', disabled, ...rest }: Props): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.5 },
});
