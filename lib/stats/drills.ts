/** Drills are measured in putter-lengths and paces, which a golfer always has to hand. */
import { DISTANCE_BANDS } from '@/lib/rounds/bands';
import type { SlopeBand } from '@/types/round';
import { isSlopeBand, type Band } from './bandGroups';

/** In the order of `DISTANCE_BANDS`. */
const DISTANCE_DRILLS = [
  'Stand two tees just wider than your putter, a putter-length from the cup. Swing between them until you hole 20 in a row.',
  'Ring a cup with six balls, two putter-lengths out. Go round, with your full routine, until you hole five of the six.',
  'Putt ten balls from three paces, each from a new side. Hole four, and leave none short.',
  'Lay a club two grip-lengths behind the cup. From five, six and eight paces, roll nine in a row that reach the cup but not the club.',
  'Lag three balls each from 10, 15 and 20 paces. Start again when one stops over a putter-length away.',
];

const SLOPE_DRILLS: Record<SlopeBand, string> = {
  flat: 'On a straight putt, stand two tees two balls apart, a grip-length ahead of you. Roll ten in a row through them.',
  moderate:
    'Read a breaking putt with Guess first on, and stand a tee on the read’s aim. Roll ten at the tee, then cross to the opposite break.',
  severe:
    'Find the steepest cup. From three paces above, below and on each side, roll three balls that drop or stop within a putter-length.',
};

export function drillFor(band: Band): string {
  return isSlopeBand(band) ? SLOPE_DRILLS[band] : DISTANCE_DRILLS[DISTANCE_BANDS.indexOf(band)];
}
