import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles, TOUCH_TARGET, usePalette } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error = null, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caps" tone="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.secondary}
        returnKeyType="done"
        selectionColor={palette.accent}
        style={[styles.input, error !== null && styles.refused]}
        {...rest}
      />
      {error !== null && (
        <Text role="alert" variant="hint" tone="loss">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.tight },
  input: {
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
    color: palette.text,
    fontSize: 17,
  },
  refused: { borderColor: palette.loss },
}));
