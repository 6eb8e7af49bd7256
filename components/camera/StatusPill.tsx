import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles, usePalette } from '@/components/ui/theme';

const LOOKS = {
  plain: { tone: 'accent', icon: null },
  good: { tone: 'gain', icon: 'checkmark-circle' },
  warning: { tone: 'highlight', icon: 'alert-circle' },
} as const;

interface Props {
  label: string;
  kind?: keyof typeof LOOKS;
}

/** Two or three words on what the phone sees now. */
export function StatusPill({ label, kind = 'plain' }: Props): ReactNode {
  const styles = useStyles();
  const { tone, icon } = LOOKS[kind];
  return (
    <View style={[styles.pill, { borderColor: usePalette()[tone] }]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="caps" tone={tone} centred maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    maxWidth: '100%',
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    backgroundColor: palette.glass,
  },
  label: { flexShrink: 1 },
}));
