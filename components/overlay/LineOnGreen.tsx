import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G, Path, type PathProps } from 'react-native-svg';
import { useUnits } from '@/components/app/useUnits';
import { PALETTES } from '@/components/ui/theme';
import { formatOffset } from '@/lib/format/distance';
import { aimHeadline, playsAsWords } from '@/lib/format/readWords';
import type { GroundPlan } from '@/lib/overlay/groundPlan';
import { drawPicture, type Picture } from '@/lib/overlay/picture';
import type { PuttView } from '@/lib/overlay/project';
import type { Size } from '@/types/geometry';
import type { PuttSolution } from '@/types/read';
import { AimTag, SideTag } from './tags';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LayerProps extends PathProps {
  picture: DerivedValue<Picture>;
  part: keyof Picture['paths'];
}

const { page: BLACK, text: IVORY, highlight: GOLD } = PALETTES.dark;

/** From the turf up. Each stroke lies on a wider black one, for sunlight. */
const LAYERS: Omit<LayerProps, 'picture'>[] = [
  { part: 'arrows', stroke: BLACK, strokeWidth: 3.5, strokeOpacity: 0.3 },
  { part: 'arrows', stroke: IVORY, strokeWidth: 1.5, strokeOpacity: 0.7 },
  { part: 'breakArea', fill: GOLD, fillOpacity: 0.35 },
  { part: 'ribbon', stroke: GOLD, strokeWidth: 13, strokeOpacity: 0.2 },
  { part: 'startLine', stroke: BLACK, strokeWidth: 3.5, strokeDasharray: '4 8' },
  { part: 'startLine', stroke: IVORY, strokeWidth: 1.8, strokeDasharray: '4 8' },
  { part: 'rings', stroke: BLACK, strokeWidth: 3.5 },
  { part: 'rings', stroke: GOLD, strokeWidth: 1.8 },
  { part: 'ribbon', stroke: BLACK, strokeWidth: 2.6 },
  { part: 'ribbon', fill: GOLD },
  { part: 'aimRange', stroke: BLACK, strokeWidth: 5 },
  { part: 'aimRange', stroke: IVORY, strokeWidth: 2.5 },
  { part: 'lozenge', fill: GOLD, stroke: BLACK, strokeWidth: 1.5 },
];

function Layer({ picture, part, ...look }: LayerProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: picture.get().paths[part] }));
  return <AnimatedPath animatedProps={animatedProps} {...look} />;
}

interface Props {
  plan: GroundPlan;
  solution: PuttSolution;
  view: SharedValue<PuttView | null>;
  preview: Size;
}

/** The read, in perspective on the turf. */
export function LineOnGreen({ plan, solution, view, preview }: Props): ReactNode {
  const units = useUnits();
  const picture = useDerivedValue(() => drawPicture(plan, view.get(), preview));

  return (
    <>
      <Svg
        testID="line-on-green"
        width={preview.width}
        height={preview.height}
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {LAYERS.map((layer, index) => (
            <Layer key={index} picture={picture} {...layer} />
          ))}
        </G>
      </Svg>
      <SideTag
        picture={picture}
        place="middle"
        label="Break"
        figure={formatOffset(solution.breakCm, units)}
      />
      <SideTag
        picture={picture}
        place="ball"
        label="Plays as"
        figure={playsAsWords(solution.playsAsM, units)}
      />
      <AimTag picture={picture} words={aimHeadline(solution, units)} />
    </>
  );
}
