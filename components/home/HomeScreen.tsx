import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useReadsLeft } from '@/components/access/useAccess';
import { useShownSelector } from '@/components/app/useShownSelector';
import { RoundBanner } from '@/components/round/RoundBanner';
import { ActionCard } from '@/components/ui/ActionCard';
import { Emblem } from '@/components/ui/Emblem';
import { GROW, Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, themedStyles } from '@/components/ui/theme';
import { counted } from '@/lib/rounds/words';
import { selectActiveScorecard } from '@/store/rounds';
import { NewRead } from './NewRead';
import { RecentReads } from './RecentReads';
import { SpeedHero } from './SpeedHero';

export function HomeScreen(): ReactNode {
  const activeCard = useShownSelector(selectActiveScorecard);
  return (
    <Screen frame="tab">
      <Masthead />
      {activeCard && <RoundBanner card={activeCard} />}
      <SpeedHero />
      <NewRead />
      <ActionCard
        icon="speedometer-outline"
        title="Measure speed"
        hint="From one roll. Always free"
        onPress={() => router.navigate('/speed')}
      />
      {!activeCard && (
        <ActionCard
          icon="golf-outline"
          title="Start round"
          hint="Score your putts against the tour"
          onPress={() => router.navigate('/round')}
        />
      )}
      <ActionCard
        icon="flag-outline"
        title="Demo green"
        hint="Try a read without a course"
        onPress={() => router.navigate('/demo')}
      />
      <ActionCard
        icon="stats-chart-outline"
        title="Stats"
        hint="Why you miss, and what to work on"
        onPress={() => router.navigate('/stats')}
      />
      <RecentReads />
    </Screen>
  );
}

function Masthead(): ReactNode {
  const styles = useStyles();
  const readsLeft = useReadsLeft();
  return (
    <Row style={styles.masthead}>
      <Emblem size={32} />
      <Text role="heading" variant="title" style={GROW}>
        Borrowline
      </Text>
      {readsLeft !== null && (
        <Tappable accessibilityHint="Shows the plans" onPress={() => router.navigate('/paywall')}>
          <Text variant="hint" tone="accent" style={styles.readsLeft}>
            {`${counted(readsLeft, 'read')} left`}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  masthead: { alignItems: 'center', gap: 2 },
  readsLeft: {
    paddingVertical: SPACE.tight,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accent,
    fontWeight: '700',
  },
}));
