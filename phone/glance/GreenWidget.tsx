import {
  AccessoryWidgetBackground,
  HStack,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHint,
  background,
  clipShape,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  padding,
  textCase,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { WidgetContent } from '@/types/glance';

/**
 * Every size of the widget. The directive turns it into a string that the extension runs, so it can
 * use only its arguments and @expo/ui. The system's placeholder runs it with no content.
 */
export function GreenWidget(
  content: Partial<WidgetContent>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const BLACK = '#000000';
  const WASH = '#d4a93f21';
  // The Lock Screen draws brightness as opacity, so anything but white would fade.
  const isVibrant = environment.widgetRenderingMode === 'vibrant';
  const GOLD = isVibrant ? 'white' : '#d4a93f';
  const IVORY = isVibrant ? 'white' : '#ebe9df';
  const GREY = isVibrant ? 'white' : '#9a978a';
  // Larger than any widget: a frame with this limit takes all the room that there is.
  const FILL = 1000;
  const SHRINK_TO_FIT = [lineLimit(1), minimumScaleFactor(0.6)];

  const speed = content.speed ?? '– ft';
  const round = content.round;
  const action = content.action ?? { label: 'New read', url: 'borrowline://read' };

  function caps(words: string, colour: string): ReactElement {
    const style = [font({ size: 12, weight: 'heavy' }), kerning(1), foregroundStyle(colour)];
    return <Text modifiers={style.concat(textCase('uppercase'), SHRINK_TO_FIT)}>{words}</Text>;
  }

  function figure(words: string, size: number, colour: string): ReactElement {
    const style = [font({ size, weight: 'bold', design: 'serif' }), foregroundStyle(colour)];
    return <Text modifiers={style.concat(SHRINK_TO_FIT)}>{words}</Text>;
  }

  function note(words: string): ReactElement {
    const style = [font({ textStyle: 'footnote' }), foregroundStyle(IVORY)];
    return <Text modifiers={style.concat(SHRINK_TO_FIT)}>{words}</Text>;
  }

  const column = [frame({ maxWidth: FILL, maxHeight: FILL, alignment: 'leading' })];
  const roundInBrief = round ? `${round.label} · ${round.score}` : 'No rounds yet';

  function speedColumn(detail: ReactElement | null): ReactElement {
    return (
      <VStack alignment="leading" spacing={0} modifiers={column}>
        {caps('Green speed', GREY)}
        {figure(speed, 42, GOLD)}
        {detail}
        <Spacer minLength={4} />
        <HStack
          modifiers={[
            frame({ maxWidth: FILL, minHeight: 30 }),
            background(WASH),
            clipShape('roundedRectangle', 10),
          ]}
        >
          {caps(action.label, GOLD)}
        </HStack>
      </VStack>
    );
  }

  function roundColumn(): ReactElement {
    return (
      <Link destination="borrowline://round">
        <VStack alignment="leading" spacing={4} modifiers={column}>
          {caps(round ? round.label : 'Round', GREY)}
          {figure(round ? round.title : 'No rounds yet', 20, IVORY)}
          {note(round ? round.totals : 'Score every putt')}
          <Spacer minLength={0} />
          {figure(round ? round.score : 'Start a round', 20, GOLD)}
        </VStack>
      </Link>
    );
  }

  function layout(): ReactElement {
    switch (environment.widgetFamily) {
      case 'accessoryInline':
        return <Text>{`Stimp ${speed} · ${action.label}`}</Text>;
      case 'accessoryCircular':
        return (
          <ZStack modifiers={[accessibilityElement('combine'), accessibilityHint(action.label)]}>
            <AccessoryWidgetBackground />
            <VStack spacing={0} modifiers={[padding({ all: 8 })]}>
              {caps('Stimp', GREY)}
              {figure(speed, 20, GOLD)}
            </VStack>
          </ZStack>
        );
      case 'accessoryRectangular':
        return (
          <VStack alignment="leading" spacing={0} modifiers={column}>
            {caps(action.label, GREY)}
            {figure(`Stimp ${speed}`, 22, GOLD)}
            {note(roundInBrief)}
          </VStack>
        );
      case 'systemMedium':
        return (
          <HStack spacing={16}>
            {speedColumn(null)}
            <Rectangle modifiers={[frame({ width: 1 }), foregroundStyle(WASH)]} />
            {roundColumn()}
          </HStack>
        );
      default:
        return speedColumn(note(roundInBrief));
    }
  }

  // iOS 16 gives a Home Screen widget neither margins nor a container to colour.
  const isBare = environment.widgetFamily.startsWith('system') && !environment.widgetContentMargins;
  const ground = isBare
    ? [padding({ all: 16 }), background(BLACK)]
    : [containerBackground(BLACK, 'widget')];
  return <ZStack modifiers={ground.concat(widgetURL(action.url))}>{layout()}</ZStack>;
}
