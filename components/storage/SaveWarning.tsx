import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { SPACE, themedStyles } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAppDispatch } from '@/store/hooks';
import { saveRequested } from '@/store/persistence/thunks';

const RETRY_MS = 5000;

/** The bar shares the screen with whatever the golfer is doing, so its text grows less. */
const TEXT_GROWTH_LIMIT = 1.3;

const TITLE = 'Not saved yet';
const ADVICE = 'Free some space on the phone, and don’t close Borrowline. It keeps trying.';

interface Props {
  isShown: boolean;
  children: ReactNode;
}

/** Keeps a bar beneath every screen for as long as a save is failing. It covers no control. */
export function SaveWarning({ isShown, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetsAboveBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext value={isShown ? insetsAboveBar : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isShown && <RetryBar />}
    </View>
  );
}

function RetryBar(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  useAnnouncement(`${TITLE}. ${ADVICE}`);

  useEffect(() => {
    const timer = setInterval(() => dispatch(saveRequested()), RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  return (
    <View role="alert" style={[styles.bar, { paddingBottom: insets.bottom + SPACE.small }]}>
      <View style={styles.fill}>
        <Text variant="row" tone="loss" maxFontSizeMultiplier={TEXT_GROWTH_LIMIT}>
          {TITLE}
        </Text>
        <Text variant="hint" maxFontSizeMultiplier={TEXT_GROWTH_LIMIT}>
          {ADVICE}
        </Text>
      </View>
      <IconButton
        icon="refresh"
        label="Try saving again"
        onPress={() => dispatch(saveRequested())}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    padding: SPACE.small,
    paddingLeft: SPACE.gutter,
    borderTopWidth: 2,
    borderTopColor: palette.loss,
    backgroundColor: palette.raised,
  },
}));
