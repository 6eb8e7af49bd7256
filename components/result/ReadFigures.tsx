import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '@/components/app/useUnits';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { formatDistance, formatOffset } from '@/lib/format/distance';
import {
  aimHeadline,
  aimRangeWords,
  breakWords,
  hillWords,
  overrunWarning,
  paceWords,
  playsAsWords,
  readSentence,
  riseWords,
} from '@/lib/format/readWords';
import { isTooCloseToCall } from '@/lib/putt/sureBreak';
import type { PuttSolution } from '@/types/read';

interface Props {
  solution: PuttSolution;
  /** One line in place of the tiles, which leaves more of the live view clear. */
  isBrief?: boolean;
  /** Said in the same breath as the read, since one announcement cuts another short. */
  announcedFirst?: string;
}

/** The aim as the one large figure, over the rest of the read. A screen reader hears one sentence. */
export function ReadFigures({ solution, isBrief, announcedFirst }: Props): ReactNode {
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  // Large text would hide the live view, whose own tags give the break and the pace.
  const isAimAlone = isBrief && hasLargeText;
  const sentence = readSentence(solution, units);
  const warning = overrunWarning(solution, units);
  const isDoubtful = isTooCloseToCall(solution);
  const { breakCm, lengthM, playsAsM } = solution;
  const breakInOtherUnits = formatOffset(breakCm, units === 'm' ? 'ft' : 'm');
  useAnnouncement(announcedFirst ? `${announcedFirst} ${sentence}` : sentence);

  return (
    <View accessible aria-label={sentence} style={styles.figures}>
      <View>
        {!isAimAlone && (
          <Text variant="caps" tone="secondary" centred>
            Aim · {breakWords(solution)}
          </Text>
        )}
        <Text variant={isDoubtful ? 'figure' : 'hero'} tone="accent" centred>
          {aimHeadline(solution, units)}
        </Text>
        <Text variant="hint" tone="secondary" centred>
          {aimRangeWords(solution, units)}
        </Text>
      </View>
      {isBrief && !isAimAlone && (
        <Row style={styles.brief}>
          <Text variant="row">
            Break {formatOffset(breakCm, units)} ({breakInOtherUnits})
          </Text>
          <Text variant="row" centred>
            {paceWords(solution, units)}
          </Text>
        </Row>
      )}
      {!isBrief && (
        <Row>
          <FigureTile
            size="small"
            label="Break"
            figure={formatOffset(breakCm, units)}
            caption={breakInOtherUnits}
          />
          <FigureTile
            size="small"
            label="Plays as"
            figure={playsAsWords(playsAsM, units)}
            caption={`${formatDistance(lengthM, units)} putt`}
          />
          <FigureTile
            size="small"
            label="Incline"
            figure={hillWords(solution)}
            caption={riseWords(solution, units)}
          />
        </Row>
      )}
      {warning && (
        <Text variant="hint" tone="highlight" centred>
          {warning}.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACE.gap },
  brief: { justifyContent: 'space-evenly' },
});
