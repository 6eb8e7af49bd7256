import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';

const SHUTTER_SIZE = 78;

interface Props {
  /** One short word, which is written on it. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** A `Tool` on either side. All three stay in one row at any text size, to keep the panel low. */
  left?: ReactNode;
  right?: ReactNode;
}

export function Shutter({ label, onPress, disabled, left, right }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.side}>{left}</View>
      <Tappable
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.ring}
      >
        <View style={styles.disc}>
          <Text variant="button" tone="onAccent" maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {label}
          </Text>
        </View>
      </Tappable>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  side: { flex: 1 },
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
