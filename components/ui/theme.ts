import { createContext, useContext } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';

const dark = {
  page: '#000000',
  bar: '#050507',
  card: '#0a0a0d',
  raised: '#121216',
  /** The accent at 13%, behind selections. */
  wash: '#d4a93f21',
  /** Panels over the camera. At 85% black, gold stays readable over sunlit white. */
  glass: '#000000d9',
  backdrop: '#000000b3',
  border: '#26241f',
  accentBorder: '#d4a93f66',
  /** Around controls. */
  outline: '#69665c',
  text: '#ebe9df',
  secondary: '#9a978a',
  accent: '#d4a93f',
  highlight: '#f0c95a',
  onAccent: '#000000',
  gain: '#7aab78',
  loss: '#e06c66',
  info: '#7a96b8',
};

export type Palette = typeof dark;

const light: Palette = {
  page: '#eef0f3',
  bar: '#e7eaee',
  card: '#f7f8fa',
  raised: '#ffffff',
  wash: '#6f520821',
  glass: '#ffffffd9',
  backdrop: '#16181c80',
  border: '#d3d8de',
  accentBorder: '#6f520866',
  outline: '#7b838e',
  text: '#16181c',
  secondary: '#454c56',
  accent: '#6f5208',
  highlight: '#5c4306',
  onAccent: '#ffffff',
  gain: '#1c633c',
  loss: '#a5232b',
  info: '#2b588c',
};

export const PALETTES = { dark, light };
export type Scheme = keyof typeof PALETTES;

export const SERIF = Platform.select({ android: 'serif', default: 'Times New Roman' });
export const SPACE = { tight: 6, small: 8, gap: 12, card: 16, gutter: 20, section: 24 };
export const RADIUS = { control: 6, row: 8, card: 10, button: 12, hero: 18, pill: 999 };
export const TOUCH_TARGET = 48;

/** Holds one scheme whatever the phone's setting, as anything drawn over the camera must. */
export const FixedScheme = createContext<Scheme | null>(null);

export function useScheme(): Scheme {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return useContext(FixedScheme) ?? systemScheme;
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet for each scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = { dark: StyleSheet.create(build(dark)), light: StyleSheet.create(build(light)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
