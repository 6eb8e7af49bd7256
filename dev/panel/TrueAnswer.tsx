import { useMemo, type ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { LONGEST_READ_M, SHORTEST_READ_M } from '@/lib/constants';
import type { Putt } from '../simulator/green';
import type { Setup } from '../simulator/setup';
import { trueAnswer } from '../simulator/truth';

function describeRead(putt: Putt, stimpFt: number): string {
  const isReadable = putt.lengthM >= SHORTEST_READ_M && putt.lengthM <= LONGEST_READ_M;
  const answer = isReadable && trueAnswer(putt, stimpFt);
  if (!answer) return `${putt.lengthM} m, which has no read`;
  const aim = `${Math.abs(answer.aimOffsetCm).toFixed(1)} cm ${answer.aimOffsetCm < 0 ? 'left' : 'right'}`;
  return `${putt.lengthM} m, aim ${aim}, plays as ${answer.playsAsM.toFixed(2)} m`;
}

export function TrueAnswer({ setup, appStimpFt }: { setup: Setup; appStimpFt: number }): ReactNode {
  const read = useMemo(() => describeRead(setup.putt, appStimpFt), [setup.putt, appStimpFt]);
  return (
    <Text testID="true-answer" variant="hint">
      {`True read at the app’s ${appStimpFt} ft: ${read}. A roll should measure ${setup.stimpFt} ft.`}
    </Text>
  );
}
