import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import { holesOf, wasPlayed, type Hole } from '@/lib/rounds/holes';
import { describeHole, holeMark } from '@/lib/rounds/words';
import { useAppDispatch } from '@/store/hooks';
import { holeChosen } from '@/store/roundActions';
import type { Scorecard } from '@/types/round';

/** Holes 1 to 18 with their putts. It keeps the current hole in the middle. */
export function HoleStrip({ card }: { card: Scorecard }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const animated = !useIsMotionReduced();
  const list = useRef<FlashListRef<Hole>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const { currentHole } = card.round;

  // The list loses its place whenever it is laid out afresh, which shows as a change of width.
  useEffect(() => {
    if (contentWidth === 0) return;
    void list.current?.scrollToIndex({ index: currentHole - 1, viewPosition: 0.5, animated });
  }, [animated, contentWidth, currentHole]);

  return (
    <View style={styles.strip}>
      <FlashList
        ref={list}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.holes}
        data={holesOf(card)}
        keyExtractor={({ number }) => String(number)}
        onContentSizeChange={(width) => setContentWidth(width)}
        renderItem={({ item: hole }) => (
          <HoleBox
            hole={hole}
            isCurrent={hole.number === currentHole}
            onPress={() => dispatch(holeChosen(card, hole.number))}
          />
        )}
      />
    </View>
  );
}

interface HoleBoxProps {
  hole: Hole;
  isCurrent: boolean;
  onPress: () => void;
}

function HoleBox({ hole, isCurrent, onPress }: HoleBoxProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`Hole ${hole.number}, ${describeHole(hole)}`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.box, isCurrent && styles.current]}
    >
      <Text variant="caps" tone={isCurrent ? 'accent' : 'secondary'}>
        {hole.number}
      </Text>
      <Text variant="smallFigure" tone={wasPlayed(hole) ? 'text' : 'secondary'}>
        {holeMark(hole)}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { marginHorizontal: -SPACE.gutter },
  holes: { paddingHorizontal: SPACE.gutter - 2 },
  box: {
    alignItems: 'center',
    marginHorizontal: 2,
    padding: 5,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  current: {
    padding: 4,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.wash,
  },
}));
