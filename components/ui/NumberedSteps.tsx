import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  return steps.map((step, index) => (
    <View key={step} accessible style={styles.step}>
      <Text variant="smallFigure" tone="accent">
        {index + 1}
      </Text>
      <Text style={styles.words}>{step}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.gap },
  words: { flex: 1 },
});
