import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { PALETTES, RADIUS, themedStyles, usePalette } from '@/components/ui/theme';
import type { Size } from '@/types/geometry';

export const SMALLEST_MAP: Size = { width: 280, height: 240 };
const BALL_SIZE = 13;
const MOWN_STRIPES = [0, 2, 4, 6];

interface Props {
  /** What a screen reader calls the drawing. */
  label: string;
  size: Size;
  onResize: (size: Size) => void;
  /** SVG, drawn on the turf. */
  drawing: ReactNode;
  /** Views that lie over the drawing. */
  children: ReactNode;
}

/** Mown turf from above. It grows into whatever height is spare. */
export function MapFrame({ label, size, onResize, drawing, children }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onResize(layout)}
    >
      <View accessible role="img" aria-label={label} style={styles.drawing}>
        <Svg width={size.width} height={size.height}>
          <Rect width="100%" height="100%" fill={palette.gain} opacity={0.08} />
          {MOWN_STRIPES.map((stripe) => (
            <Rect
              key={stripe}
              y={(stripe * size.height) / 7}
              width="100%"
              height={size.height / 7}
              fill={palette.gain}
              opacity={0.035}
            />
          ))}
          {drawing}
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** Centred on the map's top left corner, until its style's transform moves it. */
export function MapBall({ style }: Pick<ComponentProps<typeof Animated.View>, 'style'>): ReactNode {
  return <Animated.View style={[useStyles().ball, style]} />;
}

const useStyles = themedStyles((palette) => ({
  map: {
    flexGrow: 1,
    minHeight: SMALLEST_MAP.height,
    overflow: 'hidden',
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  drawing: { position: 'absolute' },
  ball: {
    position: 'absolute',
    top: -BALL_SIZE / 2,
    left: -BALL_SIZE / 2,
    width: BALL_SIZE,
    height: BALL_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: PALETTES.dark.page,
    backgroundColor: PALETTES.light.raised,
  },
}));
