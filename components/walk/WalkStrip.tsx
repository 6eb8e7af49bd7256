import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import type { Trail } from '@/lib/survey/walk/capture/trail';
import { Bubble } from './Bubble';
import { TrailPicture } from './TrailPicture';
import type { LiveWalk } from './useWalk';

const REDRAW_MS = 150;
/** The strip lies over the green, so its text grows only a little. */
const MOST_TEXT_GROWTH = 1.2;

/** It looks at the trail a few times a second, so that the rest of the screen need not render. */
function Progress({ trail }: { trail: Trail }): ReactNode {
  const styles = useStyles();
  const [points, setPoints] = useState(trail.points);
  useEffect(() => {
    const timer = setInterval(() => setPoints(trail.points), REDRAW_MS);
    return () => clearInterval(timer);
  }, [trail]);

  const count = points.length - 1;
  return (
    <View
      accessible
      role="img"
      aria-label={`Slope samples so far: ${count}`}
      style={styles.progress}
    >
      <View style={styles.fill}>
        <TrailPicture points={points} cup={trail.cup} />
      </View>
      <View>
        <Text variant="title" tone="accent" centred maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          {count}
        </Text>
        <Text variant="caps" centred maxFontSizeMultiplier={MOST_TEXT_GROWTH}>
          Samples
        </Text>
      </View>
    </View>
  );
}

/** The bubble, and from Mark on, the path so far and the count of slope samples. */
export function WalkStrip({ walk, viewfinder }: Pick<LiveWalk, 'walk' | 'viewfinder'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Bubble viewfinder={viewfinder} />
      {walk.trail ? (
        <Progress trail={walk.trail} />
      ) : (
        <Text maxFontSizeMultiplier={MOST_TEXT_GROWTH} style={styles.fill}>
          Keep the bubble near the middle.
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    marginHorizontal: SPACE.gap,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.gap,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.glass,
  },
  progress: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
  fill: { flex: 1 },
}));
