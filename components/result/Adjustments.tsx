import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/components/app/useUnits';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { GROW, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { RADIUS, usePalette } from '@/components/ui/theme';
import { formatDistance } from '@/lib/format/distance';
import { FASTEST_STIMP_FT, SLOWEST_STIMP_FT } from '@/lib/speed/stimp';
import type { PuttSolution } from '@/types/read';
import { LengthSheet } from './LengthSheet';

const STIMP_STEP_FT = 0.5;

export interface AdjustmentProps {
  solution: PuttSolution;
  onStimpChange: (stimpFt: number) => void;
  /** Left out where the length is exact. */
  onLengthChange?: (lengthM: number) => void;
}

/** Re-simulates the putt at another speed or length. */
export function Adjustments({
  solution: { stimpFt, lengthM },
  onStimpChange,
  onLengthChange,
}: AdjustmentProps): ReactNode {
  const units = useUnits();
  const palette = usePalette();
  const [isEditingLength, setIsEditingLength] = useState(false);
  return (
    <Row>
      <View style={[styles.speed, { borderColor: palette.outline }]}>
        <IconButton
          icon="remove"
          label="Re-simulate slower"
          disabled={stimpFt <= SLOWEST_STIMP_FT}
          onPress={() => onStimpChange(stimpFt - STIMP_STEP_FT)}
        />
        <View accessible aria-label={`Speed of this read, ${stimpFt} feet`} style={GROW}>
          <Text variant="row" centred>
            {stimpFt} ft
          </Text>
          <Text variant="hint" tone="secondary" centred>
            Green speed
          </Text>
        </View>
        <IconButton
          icon="add"
          label="Re-simulate faster"
          disabled={stimpFt >= FASTEST_STIMP_FT}
          onPress={() => onStimpChange(stimpFt + STIMP_STEP_FT)}
        />
      </View>
      {onLengthChange && (
        <Chip
          label={formatDistance(lengthM, units)}
          detail="Edit length"
          onPress={() => setIsEditingLength(true)}
          style={styles.length}
        />
      )}
      {onLengthChange && isEditingLength && (
        <LengthSheet
          lengthM={lengthM}
          onChange={onLengthChange}
          onClose={() => setIsEditingLength(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  speed: {
    flexGrow: 2,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  length: { flexGrow: 1, borderRadius: RADIUS.row },
});
