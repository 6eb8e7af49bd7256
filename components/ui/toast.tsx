import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, themedStyles } from './theme';

/** A short message over whatever screen is open. A screen reader says it too. */
export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.card}>
      {type === 'error' ? (
        <Icon name="alert-circle" tone="loss" />
      ) : (
        <Icon name="checkmark-circle" tone="gain" />
      )}
      <Text variant="row" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  success: (toast) => <ToastCard {...toast} />,
  error: (toast) => <ToastCard {...toast} />,
};

export function ToastHost(): ReactNode {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + SPACE.small} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    maxWidth: '90%',
    padding: SPACE.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  message: { flexShrink: 1 },
}));
