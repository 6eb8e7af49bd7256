import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { clamp } from '@/lib/maths/scalar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

interface Props {
  /** What is being set, in lower case: "green speed". */
  label: string;
  /** For a place rather than an amount: the buttons move it left and right. */
  isSideways?: boolean;
  value: number;
  step: number;
  least: number;
  most: number;
  format: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  isSideways,
  value,
  step,
  least,
  most,
  format,
  onChange,
}: Props): ReactNode {
  const styles = useStyles();

  function move(by: number): void {
    const next = clamp(value + by, least, most);
    AccessibilityInfo.announceForAccessibility(format(next));
    onChange(next);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={isSideways ? 'arrow-back' : 'remove'}
        label={isSideways ? `Move ${label} left` : `Decrease ${label}`}
        disabled={value <= least}
        onPress={() => move(-step)}
        style={styles.button}
      />
      <Text variant="figure" centred style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon={isSideways ? 'arrow-forward' : 'add'}
        label={isSideways ? `Move ${label} right` : `Increase ${label}`}
        disabled={value >= most}
        onPress={() => move(step)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  value: { flex: 1 },
  button: {
    width: 58,
    height: 58,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
}));
