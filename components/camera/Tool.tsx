import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SPACE, themedStyles } from '@/components/ui/theme';

interface Props {
  icon: IconName;
  label: string;
  /** Given for a tool that opens and closes something. */
  isOpen?: boolean;
  onPress: () => void;
}

/** A lesser action, beside the shutter or in a rail: an icon over a word or two. */
export function Tool({ icon, label, isOpen, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      aria-expanded={isOpen}
      onPress={() => onPress()}
      style={[styles.tool, isOpen && styles.open]}
    >
      <Icon name={isOpen ? 'chevron-down' : icon} size={20} />
      <Text variant="hint" centred maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  tool: { alignItems: 'center', padding: SPACE.small },
  open: { backgroundColor: palette.wash },
}));
