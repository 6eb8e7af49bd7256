import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';

interface Props {
  /** Stays under the thumb while the rest scrolls. */
  controls?: ReactNode;
  children: ReactNode;
}

/** As tall as its content, until that would hide too much of the green. Then it scrolls. */
export function BottomPanel({ controls, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.gap;
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    maxHeight: '60%',
    gap: SPACE.gap,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    borderTopWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.glass,
  },
  content: { gap: SPACE.gap, paddingTop: SPACE.card, paddingHorizontal: SPACE.gutter },
  controls: { gap: SPACE.small, paddingHorizontal: SPACE.gutter },
}));
