import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useUnits } from '@/components/app/useUnits';
import { Card } from '@/components/ui/Card';
import { GROW, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/components/ui/theme';
import { formatDistance, spoken } from '@/lib/format/distance';
import { interpolate } from '@/lib/maths/scalar';
import type { Roll } from '@/lib/speed/roll';
import { roundStimpFt } from '@/lib/speed/stimp';

const FLASH_INTERVAL_S = 0.4;
const BALL_RADIUS = 5;
/** Of the picture's width, at each end. Flashes nearer the resting ball than this would overlap it. */
const MARGIN_SHARE = 0.03;

interface Props {
  way: 'Out' | 'Back';
  roll: Roll;
}

/** The roll as if under a strobe light: the ball's places close up as it slows. */
function Strobe({ way, roll }: Props): ReactNode {
  const palette = usePalette();
  const flashCount = Math.round((2 * roll.rollDistM) / roll.v0Mps / FLASH_INTERVAL_S);
  const sharesLeft = Array.from(
    { length: flashCount },
    (_, flash) => (1 - flash / flashCount) ** 2,
  );

  function ballWith(shareLeft: number): { cx: string; cy: number; r: number } {
    const share = way === 'Out' ? 1 - shareLeft : shareLeft;
    const cx = `${100 * interpolate(MARGIN_SHARE, 1 - MARGIN_SHARE, share)}%`;
    return { cx, cy: BALL_RADIUS + 1, r: BALL_RADIUS };
  }

  const groundY = 2 * BALL_RADIUS + 2.5;
  return (
    <Svg width="100%" height={groundY + 1}>
      <Line x1={0} x2="100%" y1={groundY} y2={groundY} stroke={palette.accentBorder} />
      {sharesLeft
        .filter((shareLeft) => shareLeft > MARGIN_SHARE)
        .map((shareLeft) => (
          <Circle key={shareLeft} {...ballWith(shareLeft)} fill="none" stroke={palette.accent} />
        ))}
      <Circle {...ballWith(0)} fill={palette.text} stroke={palette.text} />
    </Svg>
  );
}

/** One roll's distance and its own speed. */
export function RollCard({ way, roll }: Props): ReactNode {
  const distance = formatDistance(roll.rollDistM, useUnits());
  const stimpFt = roundStimpFt(roll.stimpFt);
  return (
    <Card accessible aria-label={`${way}: Stimp ${stimpFt}, rolled ${spoken(distance)}`}>
      <Row style={styles.words}>
        <View style={GROW}>
          <Text variant="caps" tone="secondary">
            {way}
          </Text>
          <Text variant="row">Rolled {distance}</Text>
        </View>
        <Text variant="smallFigure" tone="accent">
          Stimp {stimpFt}
        </Text>
      </Row>
      <Strobe way={way} roll={roll} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { alignItems: 'center' } });
