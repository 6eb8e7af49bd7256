import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import { HOLE_COUNT, holesOf, wasPlayed, type Hole } from '@/lib/rounds/holes';
import { describeHole, holeMark } from '@/lib/rounds/words';
import { useAppDispatch } from '@/store/hooks';
import { holeChosen } from '@/store/roundActions';
import type { Scorecard } from '@/types/round';

const BOX_MARGIN = 2;
const END_PADDING = SPACE.gutter - BOX_MARGIN;

/** Holes 1 to 18 with their putts. It keeps the current hole in the middle. */
export function HoleStrip({ card }: { card: Scorecard }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const animated = !useIsMotionReduced();
  const list = useRef<FlashListRef<Hole>>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const { currentHole } = card.round;

  // The list loses its place whenever it is laid out afresh, which shows as a change of width.
  useEffect(() => {
    if (contentWidth === 0) return;
    const boxWidth = (contentWidth - 2 * END_PADDING) / HOLE_COUNT;
    const centre = END_PADDING + (currentHole - 0.5) * boxWidth;
    list.current?.scrollToOffset({ offset: Math.max(0, centre - stripWidth / 2), animated });
  }, [animated, contentWidth, currentHole, stripWidth]);

  return (
    <View
      style={styles.strip}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
    >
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
  holes: { paddingHorizontal: END_PADDING },
  box: {
    alignItems: 'center',
    marginHorizontal: BOX_MARGIN,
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
