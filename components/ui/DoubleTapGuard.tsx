import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useHasJustChanged } from './useHasJustChanged';

interface Props extends ViewProps {
  /** Changes whenever new controls take the place of the old. */
  step: string;
}

/** Stops the second half of a double tap from pressing whatever has just appeared under it. */
export function DoubleTapGuard({ step, style, ...rest }: Props): ReactNode {
  const pointerEvents = useHasJustChanged(step) ? 'none' : 'auto';
  return <View style={[style, { pointerEvents }]} {...rest} />;
}
