import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { Paywall } from './Paywall';

/** The paywall when the golfer asks to see it. Success returns them to where they were. */
export function PlanScreen(): ReactNode {
  const navigation = useNavigation();

  // A slow store may answer after the golfer has already left.
  function leaveIfStillHere(): void {
    if (navigation.isFocused()) router.back();
  }

  return (
    <Paywall
      pitch="Read every green, and score every putt."
      onClose={router.back}
      onUnlocked={leaveIfStillHere}
    />
  );
}
