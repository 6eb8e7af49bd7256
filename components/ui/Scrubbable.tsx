import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A finger that first moves this far sideways drags. One that moves up or down scrolls the page. */
const SLOP = 8;

interface Props extends ViewProps {
  /** Given the finger's distance from the left edge. */
  onScrub: (x: number) => void;
}

/** A view that is tapped or dragged along. Whatever it sets needs buttons too, for screen readers. */
export function Scrubbable({ onScrub, ...rest }: Props): ReactNode {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ x }) => onScrub(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onStart(({ x }) => onScrub(x));
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View collapsable={false} {...rest} />
    </GestureDetector>
  );
}
