import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';
import { useHasLargeText } from './useHasLargeText';

interface Props {
  label: string;
  figure: string;
  caption?: string;
  tone?: Tone;
  /** Small tiles sit three to a `Row`, and large ones two. */
  size?: 'small' | 'large';
}

export function FigureTile({
  label,
  figure,
  caption,
  tone = 'text',
  size = 'large',
}: Props): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View
      accessible
      aria-label={[label, figure, caption].filter(Boolean).join(', ')}
      style={[styles.tile, styles[size], hasLargeText && styles.stacked]}
    >
      <Text variant="caps" tone="secondary" centred>
        {label}
      </Text>
      <Text variant={size === 'large' ? 'figure' : 'smallFigure'} tone={tone} centred>
        {figure}
      </Text>
      {caption !== undefined && (
        <Text variant="hint" tone="secondary" centred>
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { flexGrow: 1, gap: 2, borderRadius: RADIUS.row, borderWidth: 1 },
  large: {
    flexBasis: '40%',
    padding: 14,
    borderColor: palette.accentBorder,
    backgroundColor: palette.card,
  },
  small: {
    minWidth: '27%',
    paddingVertical: SPACE.small,
    paddingHorizontal: 2,
    borderColor: palette.border,
    backgroundColor: palette.raised,
  },
  stacked: { flexBasis: '100%' },
}));
