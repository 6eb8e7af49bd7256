import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';

interface Props {
  title: string;
  /** What the chart shows, in words, or what would fill it. */
  summary: string;
  children?: ReactNode;
}

export function ChartCard({ title, summary, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="caps" tone="secondary">
        {title}
      </Text>
      {children}
      <Text variant="hint">{summary}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.gap } });
