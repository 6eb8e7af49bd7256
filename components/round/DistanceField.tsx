import type { ComponentProps, ReactNode } from 'react';
import { useUnits } from '@/components/app/useUnits';
import { TextField } from '@/components/ui/TextField';

/** A decimal pad has no ' or " or letters, so iOS gets its punctuation keys and Android its usual ones. */
export function DistanceField(props: ComponentProps<typeof TextField>): ReactNode {
  return (
    <TextField
      autoCapitalize="none"
      keyboardType="numbers-and-punctuation"
      placeholder={useUnits() === 'ft' ? `Such as 22 or 8'6"` : 'Such as 11 or 80 cm'}
      selectTextOnFocus
      {...props}
    />
  );
}
