import { Stack } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/ornaments';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

const SECTIONS = [
  {
    name: 'A read',
    notes: [
      {
        title: 'First, the slope',
        text: 'In a walk read, the camera follows the turf and the sensors find true level. The walk back cancels the phone’s own error. In a level read, the phone lies on the green as a spirit level.',
      },
      {
        title: 'Then, the putt',
        text: 'Borrowline rolls test putts over that slope at today’s green speed. It shows the one that drops, at a pace that would finish just over a foot past.',
      },
      {
        title: 'And how sure it is',
        text: 'Every aim has a range. If that covers both sides of the cup, the read says so. Grain, wind and footmarks aren’t measured.',
      },
    ],
  },
  {
    name: 'The Rules',
    notes: [
      {
        title: 'Practice and casual play',
        text: 'Read as many putts as you like. It is the quickest way to train your eye.',
      },
      {
        title: 'Competitions and handicap rounds',
        text: 'Rule 4.3a doesn’t allow a device to measure slope. Start your round as Log only, which records your putts and offers no read, plumb or live strokes gained.',
      },
    ],
  },
];

export function HowReadsWork(): ReactNode {
  return (
    <Screen frame="header">
      <Stack.Screen options={{ title: 'How reads work' }} />
      {SECTIONS.map(({ name, notes }) => (
        <Fragment key={name}>
          <SectionTitle>{name}</SectionTitle>
          {notes.map(({ title, text }) => (
            <Card key={title} accessible>
              <Text variant="smallFigure">{title}</Text>
              <Text tone="secondary">{text}</Text>
            </Card>
          ))}
        </Fragment>
      ))}
    </Screen>
  );
}
