import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import { SERIF, usePalette, useScheme } from '@/components/ui/theme';

/** These rise from below as plain screens, since on iOS a native modal would cover the toasts. */
const RISING_ROUTES = ['paywall', 'read', 'calibrate', 'plumb', 'speed/roll'];

/** The stack around the tabs. Each route names its own title. */
export function AppStack(): ReactNode {
  const palette = usePalette();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isMotionReduced = useIsMotionReduced();
  const colors = {
    ...base.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.page,
    text: palette.text,
    border: palette.border,
  };
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <Stack
        screenOptions={({ route }) => ({
          ...(RISING_ROUTES.includes(route.name)
            ? { animation: 'slide_from_bottom', headerShown: false }
            : { animation: 'slide_from_right' }),
          ...(isMotionReduced && { animation: 'none' }),
          // From iOS 26 a swipe anywhere would go back, even one that drags an aim to the right.
          fullScreenGestureEnabled: false,
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerTintColor: palette.accent,
          headerTitleAlign: 'center',
          headerTitleStyle: {
            color: palette.text,
            fontFamily: SERIF,
            fontSize: 20,
            fontWeight: '700',
          },
        })}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Home' }} />
      </Stack>
    </ThemeProvider>
  );
}
