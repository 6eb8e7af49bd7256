import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeepAwake } from '@/components/capture/useKeepAwake';
import { FixedScheme, PALETTES, SPACE, TOUCH_TARGET } from '@/components/ui/theme';
import { BottomPanel } from './BottomPanel';
import { GlassButton } from './GlassButton';

export interface CameraShellProps {
  onClose: () => void;
  /** Lets the phone lock itself as usual, for a screen that may be left open in a pocket. */
  mayLock?: boolean;
  /** Covers the whole screen, under everything else. */
  backdrop?: ReactNode;
  /** Top centre: a `StatusPill`. */
  status?: ReactNode;
  /** Top right: a `StepCounter` or a `GlassButton`. */
  corner?: ReactNode;
  /** Fills the space between the top row and the panel. */
  stage?: ReactNode;
  /** The foot of the panel: a `Shutter`, or buttons. */
  controls?: ReactNode;
  /** The panel's content. Without any there is no panel. */
  children?: ReactNode;
}

/** The layout of every screen used on the green: dark in both themes, and kept awake. */
export function CameraShell({
  onClose,
  mayLock,
  backdrop,
  status,
  corner,
  stage,
  controls,
  children,
}: CameraShellProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useKeepAwake(!mayLock);

  return (
    <FixedScheme value="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={styles.page}>
        <View style={StyleSheet.absoluteFill}>{backdrop}</View>
        <View style={[styles.topRow, { marginTop: insets.top }]}>
          <GlassButton icon="close" label="Close" onPress={onClose} />
          <View style={styles.status}>{status}</View>
          <View style={styles.corner}>{corner}</View>
        </View>
        <View style={[styles.stage, !children && { marginBottom: insets.bottom }]}>{stage}</View>
        {children ? <BottomPanel controls={controls}>{children}</BottomPanel> : null}
      </View>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: PALETTES.dark.page },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    padding: SPACE.gap,
    pointerEvents: 'box-none',
  },
  status: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  corner: { minWidth: TOUCH_TARGET },
  stage: { flex: 1, pointerEvents: 'box-none' },
});
