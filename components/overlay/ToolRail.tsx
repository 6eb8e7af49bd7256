import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';

/** The lesser actions, down the right edge and above the panel. It scrolls where there is no room. */
export function ToolRail({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} style={useStyles().rail}>
      {children}
    </ScrollView>
  );
}

interface ToolProps {
  icon: IconName;
  label: string;
  /** Given for a tool that opens and closes something. */
  isOpen?: boolean;
  onPress: () => void;
}

export function Tool({ icon, label, isOpen, onPress }: ToolProps): ReactNode {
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
  rail: {
    flexGrow: 0,
    alignSelf: 'flex-end',
    marginTop: 'auto',
    marginRight: SPACE.small,
    marginBottom: SPACE.small,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.glass,
  },
  tool: { alignItems: 'center', padding: SPACE.small },
  open: { backgroundColor: palette.wash },
}));
