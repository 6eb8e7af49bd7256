import { Capsule, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { ActivityContent } from '@/types/glance';

/**
 * The round on the Lock Screen and in the Dynamic Island. Like the widget it runs as a string, so
 * the two can share no helper or constant.
 */
export function RoundActivity(content: Partial<ActivityContent>): LiveActivityLayout {
  'widget';
  const BLACK = '#000000';
  const GOLD = '#d4a93f';
  const IVORY = '#ebe9df';
  const GREY = '#9a978a';
  const HOLE_MARKS = {
    played: [frame({ height: 4 }), foregroundStyle(GOLD)],
    current: [frame({ height: 8 }), foregroundStyle(IVORY)],
    ahead: [frame({ height: 2 }), foregroundStyle(GREY)],
  };

  const hole = content.hole ?? '–';
  const readAsOne = [accessibilityElement(), accessibilityLabel(content.spoken ?? 'Round in play')];

  function caps(words: string): ReactElement {
    const face = font({ size: 12, weight: 'heavy' });
    return (
      <Text modifiers={[face, kerning(1), foregroundStyle(GREY), lineLimit(1)]}>
        {words.toUpperCase()}
      </Text>
    );
  }

  function figure(words: string, size: number, colour: string): ReactElement {
    const face = font({ size, weight: 'bold', design: 'serif' });
    return (
      <Text modifiers={[face, foregroundStyle(colour), lineLimit(1), minimumScaleFactor(0.7)]}>
        {words}
      </Text>
    );
  }

  function total(label: string, value: string): ReactElement {
    return (
      <VStack alignment="trailing" spacing={0}>
        {caps(label)}
        {figure(value, 28, IVORY)}
      </VStack>
    );
  }

  const title = figure(content.title ?? 'Borrowline', 17, IVORY);
  const score = figure(content.score ?? '–', 15, IVORY);
  const putts = total('Putts', content.puttCount ?? '–');
  const largeHole = (
    <VStack alignment="leading" spacing={0}>
      {caps('Hole')}
      {figure(hole, 44, GOLD)}
    </VStack>
  );
  const flaggedHole = (
    <HStack spacing={4} modifiers={readAsOne}>
      <Image systemName="flag.fill" size={12} color={GOLD} />
      {figure(hole, 17, GOLD)}
    </HStack>
  );
  const progress = (
    <HStack spacing={3} modifiers={[accessibilityHidden()]}>
      {(content.holes ?? []).map((state, index) => (
        <Capsule key={index} modifiers={HOLE_MARKS[state]} />
      ))}
    </HStack>
  );
  const clearOfCorners = [padding({ horizontal: 10 })];

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={6}
        modifiers={readAsOne.concat(padding({ all: 16 }), activityBackgroundTint(BLACK))}
      >
        {title}
        <HStack alignment="lastTextBaseline" spacing={24}>
          {largeHole}
          <Spacer minLength={0} />
          {putts}
          {content.strokesGained ? total('Strokes gained', content.strokesGained) : null}
        </HStack>
        {progress}
      </VStack>
    ),
    // Apple Watch and CarPlay, where the banner wouldn't fit.
    bannerSmall: (
      <HStack modifiers={[padding({ all: 10 }), activityBackgroundTint(BLACK)]}>
        {flaggedHole}
        <Spacer />
        {score}
      </HStack>
    ),
    compactLeading: flaggedHole,
    compactTrailing: score,
    minimal: <HStack modifiers={readAsOne}>{figure(hole, 17, GOLD)}</HStack>,
    expandedLeading: <HStack modifiers={clearOfCorners}>{largeHole}</HStack>,
    expandedTrailing: <HStack modifiers={clearOfCorners}>{putts}</HStack>,
    expandedBottom: (
      <VStack spacing={8} modifiers={clearOfCorners}>
        <HStack>
          {title}
          <Spacer />
          {content.strokesGained ? figure(`${content.strokesGained} vs tour`, 17, GOLD) : null}
        </HStack>
        {progress}
      </VStack>
    ),
  };
}
