/** Labels that hang on the drawing. They repeat the panel's figures, so they keep one text size. */
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import type { Picture } from '@/lib/overlay/picture';

/** Wider than any label. */
const ROOM = 200;
const CLEAR_OF_LINE = 30;

interface HungProps {
  picture: DerivedValue<Picture>;
  place: keyof Picture['places'];
  /** Sets it off from its place. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Hung({ picture, place, style, children }: HungProps): ReactNode {
  const atPlace = useAnimatedStyle(() => {
    const point = picture.get().places[place];
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });
  return <Animated.View style={[useStyles().hung, style, atPlace]}>{children}</Animated.View>;
}

/** Stands over the aim's lozenge, like a flag on its stick. */
export function AimTag({
  picture,
  words,
}: Pick<HungProps, 'picture'> & { words: string }): ReactNode {
  const styles = useStyles();
  return (
    <Hung picture={picture} place="aim" style={styles.above}>
      <View style={styles.goldPlate}>
        <Text variant="smallFigure" tone="onAccent" allowFontScaling={false}>
          {words}
        </Text>
      </View>
      <View style={styles.stick} />
    </Hung>
  );
}

interface SideTagProps extends Pick<HungProps, 'picture' | 'place'> {
  label: string;
  figure: string;
}

/** Hangs to the left of its place, away from the tools. */
export function SideTag({ label, figure, ...hanging }: SideTagProps): ReactNode {
  const styles = useStyles();
  return (
    <Hung {...hanging} style={styles.beside}>
      <View style={styles.glassPlate}>
        <Text variant="caps" tone="accent" allowFontScaling={false}>
          {label}
        </Text>
        <Text variant="row" allowFontScaling={false}>
          {figure}
        </Text>
      </View>
    </Hung>
  );
}

const useStyles = themedStyles((palette) => ({
  hung: { position: 'absolute', width: ROOM },
  above: { left: -ROOM / 2, top: -72, height: 53, alignItems: 'center' },
  beside: { left: -ROOM - CLEAR_OF_LINE, top: -28, alignItems: 'flex-end' },
  goldPlate: {
    paddingVertical: 3,
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: palette.page,
    backgroundColor: palette.highlight,
  },
  stick: {
    flex: 1,
    width: 4,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.page,
    backgroundColor: palette.highlight,
  },
  glassPlate: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.tight,
    paddingVertical: 4,
    paddingHorizontal: SPACE.small,
    borderRadius: RADIUS.control,
    backgroundColor: palette.glass,
  },
}));
