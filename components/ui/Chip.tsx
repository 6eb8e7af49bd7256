import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

interface Props {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  /** Given when the chip is one of a set of choices. Without it the chip is a plain button. */
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, detail, isSelected, onPress, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <Text variant="row" tone={isSelected ? 'accent' : 'text'} centred>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="hint" tone={isSelected ? 'accent' : 'secondary'} centred>
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexShrink: 1,
    paddingVertical: SPACE.tight,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  // The heavier outline marks the choice without relying on colour.
  selected: {
    paddingVertical: SPACE.tight - 1,
    paddingHorizontal: SPACE.gap - 1,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.wash,
  },
}));
