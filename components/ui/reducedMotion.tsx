import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

const IsMotionReduced = createContext(false);

/** Follows the setting while the app runs. Reanimated alone reads it once, at launch. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const wasReducedAtLaunch = useReducedMotion();
  const [isReduced, setIsReduced] = useState(wasReducedAtLaunch);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return (
    <IsMotionReduced value={isReduced}>
      {isReduced !== wasReducedAtLaunch && (
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </IsMotionReduced>
  );
}

export function useIsMotionReduced(): boolean {
  return useContext(IsMotionReduced);
}
