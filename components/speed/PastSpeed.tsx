import type { ReactNode } from 'react';
import { ActionCard } from '@/components/ui/ActionCard';
import { formatDateTime } from '@/lib/format/dateTime';
import { PRESET_NAMES } from '@/lib/speed/stimp';
import type { SpeedMeasurement } from '@/types/speed';
import { useSetSpeed } from './useSetSpeed';

function describeMethod({ method, preset }: SpeedMeasurement): string {
  if (method === 'rollback') return 'Rolled out and back';
  if (method === 'roll') return 'Rolled one way';
  return preset ? `${PRESET_NAMES[preset]} preset` : 'Posted figure';
}

/** An earlier measurement, which a tap puts back in use. */
export function PastSpeed({ speed }: { speed: SpeedMeasurement }): ReactNode {
  const { reuse } = useSetSpeed();
  return (
    <ActionCard
      title={describeMethod(speed)}
      hint={formatDateTime(speed.createdAt)}
      value={`${speed.stimpFt} ft`}
      onPress={() => reuse(speed.stimpFt)}
    />
  );
}
