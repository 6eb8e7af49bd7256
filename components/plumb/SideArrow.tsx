import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

export interface Side {
  /** Null where no side can be named. */
  toward: 'left' | 'right' | null;
  label: string;
}

/** Points to the low side. */
export function SideArrow({ toward, label }: Side): ReactNode {
  const styles = useStyles();
  useAnnouncement(label);
  return (
    <View style={[styles.plate, toward === 'right' && styles.reversed]}>
      {toward && (
        <Icon
          name={toward === 'left' ? 'arrow-back' : 'arrow-forward'}
          size={30}
          tone="highlight"
        />
      )}
      <Text
        variant="smallFigure"
        tone="highlight"
        centred
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    maxWidth: '100%',
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.card,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.glass,
  },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
}));
