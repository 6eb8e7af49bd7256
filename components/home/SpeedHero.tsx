import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';

export function SpeedHero(): ReactNode {
  const stimpFt = useAppSelector((state) => state.settings.currentStimpFt);
  return (
    <Card kind="hero" accessible aria-label={`Green speed, ${stimpFt} feet`} style={styles.card}>
      <Text variant="caps" tone="secondary">
        Green speed
      </Text>
      <Text variant="hero" tone="accent">
        {stimpFt} ft
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 2 } });
