import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { describeProgress, roundTitle } from '@/lib/rounds/words';
import type { Scorecard } from '@/types/round';

/** Leads from Home back to the round in play. */
export function RoundBanner({ card }: { card: Scorecard }): ReactNode {
  const place = `Hole ${card.round.currentHole} · ${roundTitle(card.round)}`;
  const progress = describeProgress(card);
  return (
    <Tappable
      aria-label={`Resume round, ${place}, ${progress}`}
      onPress={() => router.navigate('/round')}
    >
      <Card kind="callout" style={styles.banner}>
        <View style={styles.words}>
          <Text variant="caps" tone="accent">
            Resume round
          </Text>
          <Text variant="smallFigure" numberOfLines={2}>
            {place}
          </Text>
          <Text variant="hint" tone="secondary">
            {progress}
          </Text>
        </View>
        <Icon name="chevron-forward" />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.gap },
  words: { flex: 1, gap: 2 },
});
