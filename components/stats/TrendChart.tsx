import { useMemo, useState, type ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { Scrubbable } from '@/components/ui/Scrubbable';
import { Text } from '@/components/ui/Text';
import { SERIF, usePalette } from '@/components/ui/theme';
import { roundDate } from '@/lib/rounds/words';
import type { TrendPoint } from '@/lib/stats/trend';
import { AVERAGED_ROUND_COUNT, plotTrend } from '@/lib/stats/trendPlot';

const HEIGHT = 190;

/** Room around the plot for the axes' labels, and for the ring on the chosen round. */
const MARGIN = { left: 58, right: 10, top: 10, bottom: 28 };
const AXIS_LABEL_GAP = 8;

/** Past this many rounds the dots would touch, and a running average takes their place. */
const MOST_DOTS = 30;

interface Props {
  trend: TrendPoint[];
  /** Whom zero stands for. */
  zeroLabel: string;
  chosenIndex: number;
  onChoose: (index: number) => void;
}

export function TrendChart({ trend, zeroLabel, chosenIndex, onChoose }: Props): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { left, top } = MARGIN;
  const right = width - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const plot = useMemo(
    () => plotTrend(trend, { left, right, top, bottom }),
    [trend, left, right, top, bottom],
  );
  const isCrowded = trend.length > MOST_DOTS;
  const chosen = plot.dots[chosenIndex];

  function dateUnder(index: number, anchor: 'start' | 'middle' | 'end'): ReactNode {
    return (
      <SvgText x={plot.dots[index].x} y={HEIGHT - 4} textAnchor={anchor} fill={palette.secondary}>
        {roundDate(trend[index].round)}
      </SvgText>
    );
  }

  return (
    <Scrubbable
      aria-hidden
      testID="trend-chart"
      onScrub={(x) => onChoose(plot.indexAt(x))}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <G fontFamily={SERIF} fontSize={13}>
          {plot.gridLines.map(({ sg, y }) => (
            <GridLine key={sg} sg={sg} y={y} right={right} zeroLabel={zeroLabel} />
          ))}
          {dateUnder(0, trend.length === 1 ? 'middle' : 'start')}
          {trend.length > 1 && dateUnder(trend.length - 1, 'end')}
        </G>
        <Line x1={chosen.x} x2={chosen.x} y1={top} y2={bottom} stroke={palette.outline} />
        {isCrowded ? (
          <G fill="none" strokeLinejoin="round">
            <Path d={plot.roundsPath} stroke={palette.outline} strokeWidth={0.5} />
            <Path d={plot.averagePath} stroke={palette.accent} strokeWidth={2} />
          </G>
        ) : (
          <G stroke={palette.accent} strokeWidth={2} strokeLinejoin="round">
            <Path d={plot.roundsPath} fill="none" />
            {plot.dots.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={2} fill={palette.accent} />
            ))}
          </G>
        )}
        <Circle
          cx={chosen.x}
          cy={chosen.y}
          r={6}
          fill={palette.card}
          stroke={palette.text}
          strokeWidth={2.5}
        />
      </Svg>
      {isCrowded && (
        <Text variant="hint" tone="secondary" centred>
          The heavy line averages {AVERAGED_ROUND_COUNT} rounds.
        </Text>
      )}
    </Scrubbable>
  );
}

interface GridLineProps {
  sg: number;
  y: number;
  right: number;
  zeroLabel: string;
}

function GridLine({ sg, y, right, zeroLabel }: GridLineProps): ReactNode {
  const palette = usePalette();
  const isZero = sg === 0;
  return (
    <>
      <Line
        x1={MARGIN.left}
        x2={right}
        y1={y}
        y2={y}
        stroke={isZero ? palette.secondary : palette.border}
        strokeDasharray={isZero ? [4, 4] : undefined}
      />
      <SvgText
        x={MARGIN.left - AXIS_LABEL_GAP}
        y={y + 4}
        textAnchor="end"
        fill={isZero ? palette.text : palette.secondary}
      >
        {isZero ? zeroLabel : `${sg > 0 ? '+' : '−'}${Math.abs(sg)}`}
      </SvgText>
    </>
  );
}
