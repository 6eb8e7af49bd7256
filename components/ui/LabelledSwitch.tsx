import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the target is large and a screen reader stops once. */
export function LabelledSwitch({ label, hint, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="row">{label}</Text>
        {hint !== undefined && (
          <Text variant="hint" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  words: { flex: 1, gap: 2 },
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 23, height: 23, borderRadius: RADIUS.pill, backgroundColor: palette.secondary },
  thumbOn: { backgroundColor: palette.onAccent },
}));
