import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

const SHUTTER_SIZE = 78;

interface Props {
  /** One short word, which is written on it. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Lesser controls on either side. They move below it when text is large. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Shutter({ label, onPress, disabled, left, right }: Props): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const shutter = (
    <Tappable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.ring}>
      <View style={styles.disc}>
        <Text variant="button" tone="onAccent" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
  return hasLargeText ? (
    <View style={styles.stack}>
      {shutter}
      {left}
      {right}
    </View>
  ) : (
    <View style={styles.row}>
      <View style={styles.side}>{left}</View>
      {shutter}
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  stack: { alignItems: 'center', gap: SPACE.tight },
  side: { flex: 1, alignItems: 'center' },
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.text,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
