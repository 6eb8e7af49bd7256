import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from './theme';

/** Lays its children side by side, and wraps them when large text leaves no room. */
export function Row({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
  grow: { flexGrow: 1, flexShrink: 1 },
});

/** For a child that takes its share of a row's spare width. */
export const GROW = styles.grow;
