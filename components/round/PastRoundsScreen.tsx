import { FlashList } from '@shopify/flash-list';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShownSelector } from '@/components/app/useShownSelector';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SPACE } from '@/components/ui/theme';
import { selectPastScorecards } from '@/store/rounds';
import { PastRoundCard } from './PastRoundCard';

export function PastRoundsScreen(): ReactNode {
  const cards = useShownSelector(selectPastScorecards);
  return (
    <Screen frame="header" scrolls={cards.length === 0}>
      <Stack.Screen options={{ title: 'Past rounds' }} />
      {cards.length === 0 ? (
        <Notice
          icon="golf-outline"
          title="No rounds yet"
          message="Finish one, and its recap will be here."
        />
      ) : (
        <FlashList
          data={cards}
          keyExtractor={({ round }) => round.id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <PastRoundCard card={item} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.gutter },
  item: { paddingBottom: SPACE.small },
});
