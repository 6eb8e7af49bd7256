import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Emblem } from '@/components/ui/Emblem';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Medallion } from '@/components/ui/ornaments';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useHasLargeText } from '@/components/ui/useHasLargeText';

export interface PitchPoint {
  icon: IconName;
  title: string;
  detail: string;
}

interface Props {
  title: string;
  subtitle: string;
  points: PitchPoint[];
}

/** The emblem and a title, above the few points that make a case. */
export function Pitch({ title, subtitle, points }: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={styles.head}>
        <Medallion size={80}>
          <Emblem size={44} />
        </Medallion>
        <Text role="heading" variant="title" centred>
          {title}
        </Text>
        <Text tone="secondary" centred>
          {subtitle}
        </Text>
      </View>
      <Card style={styles.points}>
        {points.map((point) => (
          <View key={point.title} accessible style={styles.point}>
            {!hasLargeText && <Icon name={point.icon} size={24} />}
            <View style={styles.words}>
              <Text variant="row">{point.title}</Text>
              <Text variant="hint" tone="secondary">
                {point.detail}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACE.tight },
  points: { gap: SPACE.gap },
  point: { flexDirection: 'row', alignItems: 'center', gap: SPACE.card },
  words: { flex: 1, gap: 2 },
});
