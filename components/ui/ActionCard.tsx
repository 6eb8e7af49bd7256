import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';
import { useHasLargeText } from './useHasLargeText';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  /** A short figure at the right. */
  value?: string;
  onPress: () => void;
}

/** A card that leads somewhere: a feature, a list's item or a setting. */
export function ActionCard({ title, hint, icon, value, onPress }: Props): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const figure = value !== undefined && (
    <Text variant="smallFigure" tone="accent">
      {value}
    </Text>
  );
  return (
    <Tappable
      aria-label={[title, value, hint].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.card}
    >
      {icon && !hasLargeText && (
        <View style={styles.badge}>
          <Icon name={icon} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="row">{title}</Text>
        {hasLargeText && figure}
        {hint !== undefined && (
          <Text variant="hint" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      {!hasLargeText && figure}
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    paddingVertical: SPACE.gap,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.wash,
  },
  words: { flex: 1, gap: 2 },
}));
