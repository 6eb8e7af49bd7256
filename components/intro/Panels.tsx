import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '@/components/app/services';
import { Button } from '@/components/ui/Button';
import { Lozenge, LozengeRule, Medallion } from '@/components/ui/ornaments';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { BallPicture, HolePicture, PlumbPicture } from './pictures';

const PANELS = [
  {
    name: 'Ball',
    title: 'Begin at the ball',
    text: 'Hold your phone flat above the ball and tap Mark. From there it maps the slope of the green.',
    Picture: BallPicture,
  },
  {
    name: 'Hole',
    title: 'Walk there and back',
    text: 'Walk beside your line and tap Hole at the cup. Back at the ball, your line, aim and pace appear over the green.',
    Picture: HolePicture,
  },
  {
    name: 'Plumb',
    title: 'See the borrow',
    text: 'Hold the phone up behind the ball for a true vertical, and see which way the putt will turn.',
    Picture: PlumbPicture,
  },
];

export const PANEL_COUNT = PANELS.length;

const PICTURE_SHARE_OF_HEIGHT = 0.35;

/** With large text on a short screen the picture gives way, so that the words fit. */
const SMALLEST_PICTURE_SIZE = 120;

interface Props {
  page: number;
  onPageChange: (page: number) => void;
  onDone: () => void;
}

export function Panels({ page, onPageChange, onDone }: Props): ReactNode {
  const { Pager } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const pictureSize = (height * PICTURE_SHARE_OF_HEIGHT) / Math.max(1, fontScale);
  const isLast = page === PANEL_COUNT - 1;
  useAnnouncement(`${PANELS[page].title}. ${PANELS[page].text}`);

  return (
    <Screen
      frame="bare"
      scrolls={false}
      footer={<Button label="Next" onPress={isLast ? onDone : () => onPageChange(page + 1)} />}
    >
      <Button kind="quiet" label="Skip" onPress={onDone} style={styles.skip} />
      <Pager page={page} onPageChange={onPageChange}>
        {PANELS.map(({ name, title, text, Picture }) => (
          <ScrollView key={name} contentContainerStyle={styles.panel}>
            {pictureSize >= SMALLEST_PICTURE_SIZE && (
              <>
                <Medallion size={pictureSize}>
                  <Picture />
                </Medallion>
                <View style={styles.rule}>
                  <LozengeRule />
                </View>
              </>
            )}
            <Text variant="section" tone="accent" centred>
              {name}
            </Text>
            <Text role="heading" variant="title" centred>
              {title}
            </Text>
            <Text tone="secondary" centred>
              {text}
            </Text>
          </ScrollView>
        ))}
      </Pager>
      <View accessible aria-label={`Page ${page + 1} of ${PANEL_COUNT}`} style={styles.marks}>
        {PANELS.map(({ name }, index) => (
          <Lozenge key={name} size={index === page ? 10 : 7} isHollow={index !== page} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end', marginRight: SPACE.tight },
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.section,
  },
  rule: { alignSelf: 'center', width: 180, marginVertical: SPACE.card },
  marks: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.card,
    padding: SPACE.card,
  },
});
