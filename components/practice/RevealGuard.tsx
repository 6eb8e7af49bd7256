import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';

interface Props {
  isGuessing: boolean;
  /** The guess or the read, whichever is shown. */
  children: ReactNode;
}

/** Discard and Save take the places of Skip and Reveal, so a double tap must not reach them. */
export function RevealGuard({ isGuessing, children }: Props): ReactNode {
  return (
    <DoubleTapGuard step={isGuessing ? 'guess' : 'read'} style={styles.page}>
      {children}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
