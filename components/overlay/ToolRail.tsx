import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';

/** The lesser actions, down the right edge and above the panel. It scrolls where there is no room. */
export function ToolRail({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} style={useStyles().rail}>
      {children}
    </ScrollView>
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
}));
