import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

export function Lozenge({ size, isHollow }: { size: number; isHollow?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.lozenge, !isHollow && styles.solid, { width: size, height: size }]} />
  );
}

export function LozengeRule(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <Lozenge size={5} isHollow />
      <Lozenge size={7} />
      <Lozenge size={5} isHollow />
      <View style={styles.line} />
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.section]}>
      <View style={styles.line} />
      <Lozenge size={5} />
      <Text role="heading" variant="section" tone="accent" centred style={styles.title}>
        {children}
      </Text>
      <Lozenge size={5} />
      <View style={styles.line} />
    </View>
  );
}

/** A double ring around an icon or emblem. */
export function Medallion({
  size = 92,
  children,
}: {
  size?: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.outerRing, { width: size, height: size }]}>
      <View style={styles.innerRing}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lozenge: { borderWidth: 1, borderColor: palette.accent, transform: [{ rotate: '45deg' }] },
  solid: { backgroundColor: palette.accent },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  line: { flex: 1, height: 1, backgroundColor: palette.accentBorder },
  section: { marginTop: SPACE.gap },
  title: { flexShrink: 1 },
  outerRing: {
    alignSelf: 'center',
    padding: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accentBorder,
  },
  innerRing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: palette.accent,
    backgroundColor: palette.wash,
  },
}));
