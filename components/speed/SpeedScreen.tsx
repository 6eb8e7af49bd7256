import { FlashList } from '@shopify/flash-list';
import { Stack, useRouter } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/ornaments';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useAppSelector } from '@/store/hooks';
import { KnownSpeed } from './KnownSpeed';
import { PastSpeed } from './PastSpeed';
import { RollGuide } from './RollGuide';
import { StimpFigure } from './StimpFigure';

/** The current green speed, and every way to set another. */
export function SpeedScreen(): ReactNode {
  const router = useRouter();
  const currentStimpFt = useAppSelector((state) => state.settings.currentStimpFt);
  const speeds = useAppSelector((state) => state.speeds);
  const newestFirst = useMemo(() => speeds.slice().reverse(), [speeds]);

  const header = (
    <View style={styles.header}>
      <StimpFigure label="Green speed (Stimp)" stimpFt={currentStimpFt} />
      <SectionTitle>Preset</SectionTitle>
      <KnownSpeed currentStimpFt={currentStimpFt} />
      <SectionTitle>Roll</SectionTitle>
      <RollGuide />
      <SectionTitle>Past measurements</SectionTitle>
      <Text variant="hint" tone="secondary" centred>
        {speeds.length > 0
          ? 'Tap one to use it again.'
          : 'None yet. Roll a ball or choose a preset, and it is kept here.'}
      </Text>
    </View>
  );

  return (
    <Screen
      frame="header"
      scrolls={false}
      footer={
        <Button
          label="Roll a ball"
          icon="videocam"
          onPress={() => router.navigate('/speed/roll')}
        />
      }
    >
      <Stack.Screen options={{ title: 'Measure speed' }} />
      <FlashList
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <PastSpeed speed={item} />
          </View>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        // Otherwise a new measurement would scroll the large figure away to hold the old rows still.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.gutter, paddingTop: SPACE.small },
  header: { gap: SPACE.gap },
  item: { paddingTop: SPACE.small },
});
