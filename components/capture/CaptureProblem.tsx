import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '@/components/app/services';
import { useHaptics } from '@/components/app/useHaptics';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/components/ui/theme';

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

  const mainButton = isFixedInSettings ? (
    <Button label="Open Settings" onPress={device.openSettings} />
  ) : (
    <Button label="Try again" onPress={onRetry} />
  );
  return (
    <Screen frame="bare" footer={mainButton}>
      <IconButton icon="close" label="Close" tone="text" onPress={onClose} style={styles.close} />
      <Notice icon={icon} title={title} message={message} />
      {isFixedInSettings && <Button label="Try again" kind="outlined" onPress={onRetry} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ close: { alignSelf: 'flex-start', marginLeft: -SPACE.small } });
