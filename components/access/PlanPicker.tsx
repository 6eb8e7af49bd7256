import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import {
  priceOf,
  priceWithPeriod,
  YEARLY_PRICE_A_MONTH,
  YEARLY_SAVING_PCT,
} from '@/lib/access/offer';
import type { Plan } from '@/types/billing';

const PLANS: { plan: Plan; name: string; note: string }[] = [
  {
    plan: 'yearly',
    name: 'Yearly',
    note: `${YEARLY_PRICE_A_MONTH} a month, ${YEARLY_SAVING_PCT}% off`,
  },
  { plan: 'monthly', name: 'Monthly', note: 'For a short season' },
];

interface Props {
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

export function PlanPicker({ chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label="Plan" style={[styles.plans, !hasLargeText && styles.row]}>
      {PLANS.map(({ plan, name, note }) => {
        const isChosen = plan === chosen;
        return (
          <Tappable
            key={plan}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${name}, ${priceWithPeriod(plan)}. ${note}`}
            onPress={() => onChoose(plan)}
            style={[styles.plan, !hasLargeText && styles.half, isChosen && styles.chosen]}
          >
            <Text variant="caps" tone={isChosen ? 'accent' : 'secondary'}>
              {name}
            </Text>
            <Text variant="figure" tone={isChosen ? 'accent' : 'text'}>
              {priceOf(plan)}
            </Text>
            <Text variant="hint" tone="secondary" centred>
              {note}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  plans: { gap: SPACE.small },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  plan: {
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: SPACE.gap,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  chosen: {
    paddingVertical: SPACE.gap - 1,
    paddingHorizontal: SPACE.tight - 1,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.wash,
  },
}));
