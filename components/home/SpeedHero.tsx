import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { LozengeRule } from '@/components/ui/ornaments';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { PRESET_NAMES, presetOf } from '@/lib/speed/stimp';
import { useAppSelector } from '@/store/hooks';

export function SpeedHero(): ReactNode {
  const stimpFt = useAppSelector((state) => state.settings.currentStimpFt);
  const preset = presetOf(stimpFt);
  return (
    <Tappable
      aria-label={`Green speed, ${stimpFt} feet`}
      accessibilityHint="Changes the speed"
      onPress={() => router.navigate('/speed')}
    >
      <Card kind="hero" style={styles.card}>
        <Text variant="hero" tone="accent">
          {stimpFt} ft
        </Text>
        <LozengeRule />
        <Text variant="caps" tone="secondary" centred>
          {preset ? `Green speed · ${PRESET_NAMES[preset]}` : 'Green speed'}
        </Text>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingHorizontal: 40 } });
