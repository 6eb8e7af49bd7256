import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import { SERIF, usePalette, useScheme } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/toast';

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
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          animation: isMotionReduced ? 'none' : 'slide_from_right',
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
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Home' }} />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
