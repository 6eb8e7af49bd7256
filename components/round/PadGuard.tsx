import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { useHaptics } from '@/components/app/useHaptics';
import { TOUCH_TARGET } from '@/components/ui/theme';
import { showToast } from '@/components/ui/toast';
import { useHasJustChanged } from '@/components/ui/useHasJustChanged';

interface Props extends ViewProps {
  /** Changes whenever new keys take the place of the old. */
  step: string;
}

/**
 * Stops a double tap from pressing the next step's key. A golfer who knows the pad moves from key to
 * key just as fast, so only the spot last touched is covered, and a tap there is refused out loud.
 */
export function PadGuard({ step, children, ...rest }: Props): ReactNode {
  const playHaptic = useHaptics();
  const hasJustChanged = useHasJustChanged(step);
  const pad = useRef<View>(null);
  const [spot, setSpot] = useState<{ left: number; top: number } | null>(null);

  /** Returns false, which leaves the touch to the key under it. */
  function noteSpot({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false {
    pad.current?.measure((_x, _y, _width, _height, padPageX, padPageY) =>
      setSpot({ left: pageX - padPageX, top: pageY - padPageY }),
    );
    return false;
  }

  function refuse(): void {
    playHaptic('failure');
    showToast('error', 'Double tap. Only the first one counted.');
  }

  return (
    <View ref={pad} collapsable={false} onStartShouldSetResponderCapture={noteSpot} {...rest}>
      {children}
      {hasJustChanged && spot && (
        <View
          testID="pad-cover"
          collapsable={false}
          onStartShouldSetResponder={() => true}
          onResponderGrant={refuse}
          style={[styles.cover, spot]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});
