import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { describeProgress, roundTitle } from '@/lib/rounds/words';
import type { Scorecard } from '@/types/round';

interface Props {
  card: Scorecard;
  onFinish: () => void;
}

export function RoundHeader({ card, onFinish }: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row style={styles.header}>
      <View style={hasLargeText ? styles.ownLine : styles.beside}>
        <Text role="heading" variant="smallFigure" numberOfLines={1}>
          {roundTitle(card.round)}
        </Text>
        <Text variant="hint" tone="secondary">
          {describeProgress(card)}
        </Text>
      </View>
      <IconButton icon="list" label="Past rounds" onPress={() => router.navigate('/rounds')} />
      <Button kind="quiet" label="Finish" onPress={onFinish} style={styles.finish} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', justifyContent: 'space-between', gap: 0 },
  ownLine: { width: '100%' },
  beside: { flex: 1 },
  finish: { paddingHorizontal: 0 },
});
