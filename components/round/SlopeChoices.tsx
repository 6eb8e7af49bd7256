import type { ReactNode } from 'react';
import { Choices } from '@/components/ui/Choices';
import { SLOPE_BAND_WORDS, SLOPE_BANDS } from '@/lib/rounds/bands';
import type { SlopeBand } from '@/types/round';

const CHOICES = SLOPE_BANDS.map((value) => ({ value, ...SLOPE_BAND_WORDS[value] }));

interface Props {
  value: SlopeBand | null;
  onChange: (value: SlopeBand | null) => void;
}

/** A second tap on the chosen band makes the slope unknown again. */
export function SlopeChoices({ value, onChange }: Props): ReactNode {
  return (
    <Choices
      label="Slope, optional"
      choices={CHOICES}
      value={value}
      onChange={(band) => onChange(band === value ? null : band)}
    />
  );
}
