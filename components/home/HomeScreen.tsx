import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Emblem } from '@/components/ui/Emblem';
import { GROW, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SpeedHero } from './SpeedHero';

export function HomeScreen(): ReactNode {
  return (
    <Screen frame="tab">
      <Row style={styles.masthead}>
        <Emblem size={36} />
        <Text role="heading" variant="title" style={GROW}>
          Borrowline
        </Text>
      </Row>
      <SpeedHero />
    </Screen>
  );
}

const styles = StyleSheet.create({ masthead: { alignItems: 'center' } });
