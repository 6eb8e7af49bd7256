import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShownSelector } from '@/components/app/useShownSelector';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Choices, type Choice } from '@/components/ui/Choices';
import { SectionTitle } from '@/components/ui/ornaments';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { recentCourses, tidyCourseName } from '@/lib/rounds/courses';
import { HOLE_COUNT } from '@/lib/rounds/holes';
import { useAppDispatch } from '@/store/hooks';
import { roundStarted } from '@/store/roundActions';
import { selectPastScorecards } from '@/store/rounds';
import type { Round } from '@/types/round';
import { CourseField } from './CourseField';
import { PastRoundCard } from './PastRoundCard';

const MODES: Choice<Round['mode']>[] = [
  { value: 'withReads', label: 'With reads', detail: 'Casual play' },
  { value: 'logOnly', label: 'Log only', detail: 'Competition' },
];

const SHOWN_ROUND_COUNT = 3;

/** The usual other start, which is nine taps away on the stepper. */
const BACK_NINE_START = 10;

export function StartRound(): ReactNode {
  const dispatch = useAppDispatch();
  const pastCards = useShownSelector(selectPastScorecards);
  const [course, setCourse] = useState('');
  const [startHole, setStartHole] = useState(1);
  const [mode, setMode] = useState(pastCards.at(0)?.round.mode ?? 'withReads');
  const courses = recentCourses(pastCards.map(({ round }) => round));
  const otherTee = startHole === BACK_NINE_START ? 1 : BACK_NINE_START;

  function start(): void {
    dispatch(roundStarted({ courseName: tidyCourseName(course), startHole, mode }));
  }

  return (
    <Screen frame="tab" footer={<Button label="Start round" icon="golf" onPress={start} />}>
      <Text role="heading" variant="title">
        New round
      </Text>
      <CourseField value={course} onChangeText={setCourse} />
      {courses.length > 0 && (
        <Row role="radiogroup" aria-label="Recent courses">
          {courses.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === course}
              onPress={() => setCourse(name)}
            />
          ))}
        </Row>
      )}
      <Row style={styles.holeLabel}>
        <Text variant="caps" tone="secondary">
          Starting hole
        </Text>
        <Button
          kind="quiet"
          label={`Start on ${otherTee}`}
          onPress={() => setStartHole(otherTee)}
          style={styles.otherTee}
        />
      </Row>
      <Stepper
        label="starting hole"
        value={startHole}
        step={1}
        least={1}
        most={HOLE_COUNT}
        format={(hole) => `Hole ${hole}`}
        onChange={setStartHole}
      />
      <Choices label="Kind of round" choices={MODES} value={mode} onChange={setMode} />
      <Text variant="hint" tone="secondary">
        Reads are for practice and casual play. Rule 4.3a doesn’t allow measuring slope in a
        competition or handicap round, so choose Log only for those.
      </Text>

      <SectionTitle>Past rounds</SectionTitle>
      {pastCards.length === 0 && (
        <Text tone="secondary" centred>
          No rounds yet. Finish one, and its recap will be here.
        </Text>
      )}
      {pastCards.slice(0, SHOWN_ROUND_COUNT).map((card) => (
        <PastRoundCard key={card.round.id} card={card} />
      ))}
      {pastCards.length > SHOWN_ROUND_COUNT && (
        <Button
          kind="quiet"
          label={`All ${pastCards.length} rounds`}
          onPress={() => router.navigate('/rounds')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  holeLabel: {
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACE.small,
  },
  otherTee: { paddingHorizontal: 0 },
});
