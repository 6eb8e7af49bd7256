import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { GROW } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { OUTCOME_LABELS } from '@/lib/rounds/words';
import type { Miss } from '@/types/round';
import { KEY_GROWTH_LIMIT, PadKey } from './PadKey';

export type StruckOutcome = Miss | 'made';

const ICONS: Record<StruckOutcome, IconName> = {
  made: 'golf',
  long: 'arrow-up',
  short: 'arrow-down',
  left: 'arrow-back',
  right: 'arrow-forward',
};

interface Props {
  outcome: StruckOutcome;
  onOutcome: (outcome: StruckOutcome) => void;
  /** Draws Made like the other keys, where the screen has another main action. */
  isSecondary?: boolean;
}

export function OutcomeKey({ outcome, onOutcome, isSecondary }: Props): ReactNode {
  const isMade = outcome === 'made';
  const isSolid = isMade && !isSecondary;
  return (
    <PadKey
      spokenLabel={isMade ? 'Made' : `Missed ${outcome}`}
      kind={isSolid ? 'solid' : 'plain'}
      onPress={() => onOutcome(outcome)}
      style={GROW}
    >
      <Icon name={ICONS[outcome]} size={18} tone={isSolid ? 'onAccent' : 'accent'} />
      <Text
        variant="button"
        tone={isSolid ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={KEY_GROWTH_LIMIT}
      >
        {OUTCOME_LABELS[outcome]}
      </Text>
    </PadKey>
  );
}
