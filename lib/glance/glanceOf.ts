import { holesOf, wasPlayed } from '@/lib/rounds/holes';
import { formatStrokesGained } from '@/lib/rounds/strokesGained';
import { roundTotals } from '@/lib/rounds/totals';
import { counted, describeProgress, describeTotals, roundTitle } from '@/lib/rounds/words';
import type { ActivityContent, Glance, HoleProgress, WidgetContent } from '@/types/glance';
import type { Scorecard } from '@/types/round';
import { linkTo } from './links';

const NEW_READ = { label: 'New read', url: linkTo('read') };
const OPEN_ROUND = { label: 'Log a putt', url: linkTo('round') };

function isInPlay({ round }: Scorecard): boolean {
  return round.status === 'active';
}

/** Until it is finished, such a round offers no read and shows no strokes gained. */
function isLogOnlyInPlay(card: Scorecard): boolean {
  return isInPlay(card) && card.round.mode === 'logOnly';
}

function progressOf(card: Scorecard): HoleProgress[] {
  return holesOf(card, card.round.startHole).map((hole) => {
    if (hole.number === card.round.currentHole) return 'current';
    return wasPlayed(hole) ? 'played' : 'ahead';
  });
}

function activityOf(card: Scorecard): ActivityContent {
  const { puttCount, sg } = roundTotals(card);
  const content = {
    title: roundTitle(card.round),
    hole: `${card.round.currentHole}`,
    puttCount: `${puttCount}`,
    holes: progressOf(card),
    spoken: `Hole ${card.round.currentHole}. ${describeProgress(card)}`,
  };
  if (isLogOnlyInPlay(card)) return { ...content, score: counted(puttCount, 'putt') };
  const strokesGained = formatStrokesGained(sg);
  return { ...content, strokesGained, score: strokesGained };
}

function widgetOf(stimpFt: number, card: Scorecard | undefined): WidgetContent {
  const speed = `${stimpFt} ft`;
  if (!card) return { speed, action: NEW_READ };
  const totals = roundTotals(card);
  return {
    speed,
    round: {
      label: isInPlay(card) ? `Hole ${card.round.currentHole}` : 'Last round',
      title: roundTitle(card.round),
      totals: describeTotals(totals),
      score: isLogOnlyInPlay(card) ? 'Log only' : `${formatStrokesGained(totals.sg)} vs tour`,
    },
    action: isLogOnlyInPlay(card) ? OPEN_ROUND : NEW_READ,
  };
}

/** Everything shown outside the app. `card` is the round in play, or else the last one. */
export function glanceOf(stimpFt: number, card: Scorecard | undefined): Glance {
  return {
    widget: widgetOf(stimpFt, card),
    activity: card && isInPlay(card) ? activityOf(card) : null,
  };
}
