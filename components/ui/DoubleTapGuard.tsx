import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Phones count a second tap as a double tap for about 300 ms. */
const DOUBLE_TAP_MS = 350;

interface Props extends ViewProps {
  /** Changes whenever new controls take the place of the old. */
  step: string;
}

/** Stops the second half of a double tap from pressing whatever has just appeared under it. */
export function DoubleTapGuard({ step, style, ...rest }: Props): ReactNode {
  const [readyStep, setReadyStep] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setReadyStep(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return (
    <View style={[style, { pointerEvents: step === readyStep ? 'auto' : 'none' }]} {...rest} />
  );
}
