import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { usePalette } from '@/components/ui/theme';

const STEPS = [
  'Stand a pace behind a ball, on the flattest stretch you can find.',
  'Hold the phone upright at your waist, or prop it on your bag, with the whole run in view.',
  'Putt or roll the ball 8–15 ft away from you. It starts and stops by itself.',
];

/** From the side: a phone looking down the run, and a ball slowing to a stop. */
function StancePicture(): ReactNode {
  const { accent, accentBorder, card, text, wash } = usePalette();
  return (
    <Svg aria-hidden width="100%" height={84} viewBox="0 0 300 84">
      <Path d="M22 16 L58 76 H296 Z" fill={wash} stroke={accentBorder} strokeLinejoin="round" />
      <Path d="M2 76 H298" stroke={accent} strokeWidth={1.5} strokeLinecap="round" />
      <Rect
        x={12}
        y={8}
        width={8}
        height={32}
        rx={3}
        transform="rotate(24 16 24)"
        fill={card}
        stroke={accent}
        strokeWidth={2}
      />
      <Circle cx={82} cy={69.5} r={6} fill={text} />
      {[134, 177, 210, 233, 247].map((x) => (
        <Circle key={x} cx={x} cy={69.5} r={5.5} fill="none" stroke={accent} />
      ))}
    </Svg>
  );
}

/** How to stand for a roll. */
export function RollGuide(): ReactNode {
  return (
    <Card>
      <StancePicture />
      <NumberedSteps steps={STEPS} />
    </Card>
  );
}
