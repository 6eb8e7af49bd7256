import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '@/components/app/useUnits';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { formatDistance, spoken } from '@/lib/format/distance';
import { COMMON_DISTANCES_M, parsePuttDistance } from '@/lib/rounds/distances';
import { DistanceField } from './DistanceField';
import { KEY_GROWTH_LIMIT, PadKey } from './PadKey';

interface Props {
  kind: keyof typeof COMMON_DISTANCES_M;
  onDistance: (distanceM: number) => void;
}

/** The common distances at one tap each, and a field for any other. */
export function DistanceGrid({ kind, onDistance }: Props): ReactNode {
  const units = useUnits();
  const [isTyping, setIsTyping] = useState(false);
  return (
    <>
      <Row style={styles.grid}>
        {COMMON_DISTANCES_M[kind][units].map((distanceM) => {
          const formatted = formatDistance(distanceM, units);
          const [figure, unit] = formatted.split(' ');
          return (
            <PadKey
              key={distanceM}
              spokenLabel={spoken(formatted)}
              onPress={() => onDistance(distanceM)}
              style={styles.key}
            >
              <Text variant="smallFigure" maxFontSizeMultiplier={KEY_GROWTH_LIMIT}>
                {figure}
              </Text>
              <KeyCaption>{unit}</KeyCaption>
            </PadKey>
          );
        })}
        <PadKey spokenLabel="Other distance" onPress={() => setIsTyping(true)} style={styles.key}>
          <Icon name="keypad-outline" size={20} />
          <KeyCaption>Other</KeyCaption>
        </PadKey>
      </Row>
      {isTyping && (
        <Sheet
          title={kind === 'start' ? 'How long is the putt?' : 'How far from the cup?'}
          onClose={() => setIsTyping(false)}
        >
          <DistanceForm
            onDistance={(distanceM) => {
              setIsTyping(false);
              onDistance(distanceM);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function KeyCaption({ children }: { children: string }): ReactNode {
  return (
    <Text variant="hint" tone="secondary" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

function DistanceForm({ onDistance }: Pick<Props, 'onDistance'>): ReactNode {
  const units = useUnits();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  function submit(): void {
    const distance = parsePuttDistance(typed, units);
    if (distance.ok) onDistance(distance.value);
    else setProblem(distance.problem);
  }

  return (
    <>
      <DistanceField
        autoFocus
        label="Distance"
        value={typed}
        error={problem}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(null);
        }}
        onSubmitEditing={submit}
        submitBehavior="submit"
      />
      <Button label="Use this distance" onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.tight },
  // Five to a row.
  key: { flexGrow: 1, flexBasis: '17%' },
});
