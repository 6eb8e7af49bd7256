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
import { usePalette } from '@/components/ui/theme';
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

/** The read, in perspective on the turf. Each stroke lies on a wider black one, for sunlight. */
export function LineOnGreen({ plan, solution, view, preview }: Props): ReactNode {
  const units = useUnits();
  const { page: black, text: ivory, highlight: gold } = usePalette();
  const picture = useDerivedValue(() => drawPicture(plan, view.get(), preview));
  const isAimedRight = solution.aimOffsetCm >= 0;

  return (
    <>
      <Svg
        testID="line-on-green"
        width={preview.width}
        height={preview.height}
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Layer
            picture={picture}
            part="arrows"
            stroke={black}
            strokeWidth={3.5}
            strokeOpacity={0.3}
          />
          <Layer
            picture={picture}
            part="arrows"
            stroke={ivory}
            strokeWidth={1.5}
            strokeOpacity={0.7}
          />
          <Layer picture={picture} part="breakArea" fill={gold} fillOpacity={0.3} />
          <Layer
            picture={picture}
            part="startLine"
            stroke={black}
            strokeWidth={4}
            strokeDasharray="5 8"
          />
          <Layer
            picture={picture}
            part="startLine"
            stroke={ivory}
            strokeWidth={2}
            strokeDasharray="5 8"
          />
          <Layer picture={picture} part="rings" stroke={black} strokeWidth={4} />
          <Layer picture={picture} part="rings" stroke={ivory} strokeWidth={1.8} />
          <Layer picture={picture} part="ribbon" stroke={black} strokeWidth={3} />
          <Layer picture={picture} part="ribbon" fill={gold} />
          <Layer picture={picture} part="aimRange" stroke={black} strokeWidth={5} />
          <Layer picture={picture} part="aimRange" stroke={gold} strokeWidth={2.5} />
          <Layer picture={picture} part="lozenge" fill={gold} stroke={black} strokeWidth={1.5} />
        </G>
      </Svg>
      <SideTag
        picture={picture}
        place="middle"
        side={isAimedRight ? 'left' : 'right'}
        label="Break"
        figure={formatOffset(solution.breakCm, units)}
      />
      <SideTag
        picture={picture}
        place="ball"
        side="left"
        label="Plays"
        figure={playsAsWords(solution.playsAsM, units)}
      />
      <AimTag picture={picture} words={aimHeadline(solution, units)} />
    </>
  );
}
