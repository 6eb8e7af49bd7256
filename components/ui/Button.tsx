import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text, type Tone } from './Text';
import { RADIUS, SPACE, themedStyles, usePalette } from './theme';

type Kind = 'solid' | 'outlined' | 'quiet' | 'danger';

const TONES: Record<Kind, Tone> = {
  solid: 'onAccent',
  outlined: 'accent',
  quiet: 'accent',
  danger: 'loss',
};

interface Props {
  label: string;
  onPress: () => void;
  /** A screen has one solid button: its main action. */
  kind?: Kind;
  icon?: IconName;
  /** For screen readers, where the label alone is unclear. */
  spokenLabel?: string;
  disabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'solid',
  icon,
  spokenLabel,
  disabled,
  isBusy,
  style,
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="button" tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: 14,
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  solid: { backgroundColor: palette.accent, borderColor: palette.accent },
  outlined: { backgroundColor: palette.wash, borderColor: palette.accent },
  quiet: { borderColor: 'transparent', paddingVertical: SPACE.small },
  danger: { borderColor: palette.loss },
}));
