import { useEffect, type ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { useHaptics } from '@/components/app/useHaptics';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

export interface ProblemText {
  icon: IconName;
  /** The cause, in a few words. */
  title: string;
  /** What to do differently. */
  message: string;
  isFixedInSettings?: boolean;
}

interface Props {
  problem: ProblemText;
  onRetry: () => void;
  onClose: () => void;
  /** Buttons for other ways forward. */
  children?: ReactNode;
}

/** The whole screen that replaces a capture which can't go on. */
export function CaptureProblem({ problem, onRetry, onClose, children }: Props): ReactNode {
  const { icon, title, message, isFixedInSettings } = problem;
  const { device } = useServices();
  const playHaptic = useHaptics();

  useEffect(() => playHaptic('failure'), [playHaptic]);

  return (
    <Screen frame="bare">
      <Notice icon={icon} title={title} message={message} />
      {isFixedInSettings && <Button label="Open Settings" onPress={device.openSettings} />}
      <Button label="Try again" kind={isFixedInSettings ? 'outlined' : 'solid'} onPress={onRetry} />
      {children}
      <Button label="Close" kind="quiet" onPress={onClose} />
    </Screen>
  );
}
