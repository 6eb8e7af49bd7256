import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { useIsMotionReduced } from './reducedMotion';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles, TOUCH_TARGET } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the foot of the screen, shown for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animation = useIsMotionReduced() ? 'none' : 'fade';

  // Left open, it would cover whatever a link opens over its screen.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + TOUCH_TARGET }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.head}>
            <Text role="heading" variant="smallFigure" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="secondary" onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that can't be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text tone="secondary">{message}</Text>
      <DoubleTapGuard step={title}>
        <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
      </DoubleTapGuard>
      <Button kind="quiet" label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.accentBorder,
    backgroundColor: palette.card,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.small,
    paddingLeft: SPACE.gutter,
  },
  title: { flex: 1 },
  content: { gap: SPACE.gap, padding: SPACE.gutter, paddingTop: 0 },
}));
