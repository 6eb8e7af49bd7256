/** The intro's three pictures. Each is drawn on a 200-point square, which a medallion crops round. */
import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/components/ui/theme';

/** A green that falls to the left, from a skyline at this height, with its contours. */
function Green({ skyline, children }: { skyline: number; children: ReactNode }): ReactNode {
  const { accent, card, gain } = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 200" fill="none">
      <Rect width={200} height={200} fill={card} />
      <G transform={`translate(0 ${skyline})`}>
        <Path
          d="M0 2 Q8 -12 18 -4 Q28 -16 38 -3 Q48 -8 54 3 C90 -2 120 -16 150 -15 Q158 -30 168 -21 Q180 -34 190 -21 L200 -20 V-10 C140 -14 70 14 0 16 Z"
          fill={gain}
          opacity={0.1}
        />
        <Path d="M0 16 C70 14 140 -14 200 -10 V200 H0 Z" fill={gain} opacity={0.24} />
        <Path d="M0 16 C70 14 140 -14 200 -10" stroke={accent} strokeWidth={0.8} />
        <Path
          d="M0 30 C70 32 130 -2 200 2 M0 48 C75 54 125 14 200 18 M0 70 C80 80 120 34 200 39 M0 97 C85 110 120 60 200 66 M0 130 C90 144 120 92 200 99"
          stroke={gain}
          strokeWidth={0.6}
          opacity={0.5}
        />
      </G>
      <G strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

interface Placed {
  x: number;
  y: number;
  scale: number;
}

function Ball({ x, y, scale }: Placed): ReactNode {
  const { outline } = usePalette();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cx={2} cy={9} rx={10} ry={3} fill="black" opacity={0.35} />
      <Circle r={10} fill="white" stroke={outline} strokeWidth={0.5} />
      <Path
        d="M6 -2 h0.01 M3 1 h0.01 M6.5 2.5 h0.01 M0 4 h0.01 M3.5 5.5 h0.01 M-0.5 7.5 h0.01 M-4 6 h0.01"
        stroke={outline}
        strokeWidth={1.5}
        opacity={0.4}
      />
    </G>
  );
}

function Flag({ x, y, scale }: Placed): ReactNode {
  const { accent, text } = usePalette();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse rx={8} ry={3} fill="black" stroke={accent} strokeWidth={0.8} />
      <Path d="M0 1 V-52" stroke={text} strokeWidth={1.4} />
      <Path d="M0.7 -52 Q10 -51 24 -44 Q10 -41 0.7 -36 Z" fill={accent} />
    </G>
  );
}

/** A phone held flat, looking down at the ball. */
export function BallPicture(): ReactNode {
  const { accent, raised } = usePalette();
  return (
    <Green skyline={102}>
      <Path d="M100 68 L58 150 A42 15 0 0 0 142 150 Z" fill={accent} opacity={0.16} />
      <Path d="M58 150 L100 68 L142 150" stroke={accent} strokeWidth={0.7} strokeDasharray="2 3" />
      <Ellipse cx={100} cy={151} rx={42} ry={15} stroke={accent} strokeWidth={1.5} />
      <Path d="M50 151 H66 M134 151 H150 M100 162 V171" stroke={accent} strokeWidth={1.5} />
      <Ball x={100} y={141} scale={1.15} />
      <G transform="matrix(0.95 0.1 -0.5 0.5 100 58)">
        <Rect x={-46} y={-24} width={92} height={48} rx={9} fill={accent} />
      </G>
      <G transform="matrix(0.95 0.1 -0.5 0.5 100 54)" stroke={accent} strokeWidth={1.6}>
        <Rect x={-46} y={-24} width={92} height={48} rx={9} fill={raised} />
        <Circle r={12} />
        <Path d="M-19 0 H-7 M7 0 H19 M0 -18 V-7 M0 7 V18 M40 -6 V6" />
      </G>
    </Green>
  );
}

const FOOTPRINTS: Placed[] = [
  { x: 46, y: 152, scale: 1 },
  { x: 59, y: 137, scale: 0.9 },
  { x: 52, y: 121, scale: 0.8 },
  { x: 65, y: 110, scale: 0.7 },
  { x: 60, y: 98, scale: 0.6 },
  { x: 71, y: 90, scale: 0.5 },
];

/** Footprints beside a line that curves into the cup, and the aim that it starts on. */
export function HolePicture(): ReactNode {
  const { accent, text } = usePalette();
  const line = 'M88 166 C118 130 134 98 100 85';
  return (
    <Green skyline={62}>
      {FOOTPRINTS.map(({ x, y, scale }) => (
        <G
          key={y}
          transform={`translate(${x} ${y}) rotate(14) scale(${scale})`}
          fill={text}
          opacity={0.5}
        >
          <Ellipse cy={-3} rx={3.4} ry={5} />
          <Ellipse cy={5.5} rx={2.5} ry={2.4} />
        </G>
      ))}
      <Path d="M88 166 L152 88" stroke={text} strokeWidth={0.8} strokeDasharray="2 3.5" />
      <Path d="M155 78 L160 84 L155 90 L150 84 Z" fill={accent} />
      <Path d={line} stroke={accent} strokeWidth={8} opacity={0.18} />
      <Path d={line} stroke={accent} strokeWidth={2.6} />
      <Flag x={95} y={83} scale={1} />
      <Ball x={88} y={166} scale={0.8} />
    </Green>
  );
}

/** An upright phone, whose plumb line shows the green leaning to the left. */
export function PlumbPicture(): ReactNode {
  const { accent, wash } = usePalette();
  return (
    <Green skyline={88}>
      <Flag x={111} y={100} scale={0.72} />
      <G stroke={accent}>
        <Rect x={64} y={26} width={72} height={148} rx={12} fill={wash} strokeWidth={2.4} />
        <Path d="M93 34 H107" strokeWidth={3.5} />
        <Path d="M100 42 V128" strokeWidth={1.4} />
        <Path d="M92 112 H74 M80 106 L74 112 L80 118" strokeWidth={2.2} />
      </G>
      <Path d="M100 125 L105 131 L100 143 L95 131 Z" fill={accent} />
      <Ball x={100} y={156} scale={0.75} />
    </Green>
  );
}
