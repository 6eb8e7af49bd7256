import { HeaderHeightContext } from 'expo-router/react-navigation';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from './theme';

interface Props {
  /** What surrounds it: the tab bar below, a native header above, or nothing. */
  frame: 'tab' | 'header' | 'bare';
  /** Off for a screen that brings its own list. */
  scrolls?: boolean;
  /** Stays under the thumb while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page that keeps clear of the status bar, the home bar and the keyboard. */
export function Screen({ frame, scrolls = true, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext);
  const clearance = {
    paddingTop: frame === 'header' ? 0 : insets.top,
    paddingBottom: frame === 'tab' ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={frame === 'header' ? headerHeight : 0}
      style={styles.page}
    >
      <View style={[styles.page, clearance]}>
        {scrolls ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: { flexGrow: 1, gap: SPACE.gap, padding: SPACE.gutter, paddingTop: SPACE.card },
  footer: {
    gap: SPACE.small,
    paddingVertical: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
