import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import { M_PER_FT } from '@/lib/constants';
import { holesOf } from '@/lib/rounds/holes';
import type { Putt, Scorecard } from '@/types/round';

const HEADINGS = [
  'Round started',
  'Course',
  'Stimp (ft)',
  'Hole',
  'Putt',
  'Distance (m)',
  'Distance (ft)',
  'Slope',
  'Break',
  'Outcome',
  'Leave (m)',
  'Leave (ft)',
  'Strokes gained',
];

/** Without it Excel doesn't take the file as UTF-8, and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';

const LOOKS_LIKE_FORMULA = /^\s*[=+\-@]/;
const LOOKS_LIKE_NUMBER_OR_DATE = /^[\d\s.,:/%-]+$/;

/** A leading apostrophe stops a spreadsheet from running or converting what the golfer typed. */
function asText(typed: string): string {
  const wouldChange = LOOKS_LIKE_FORMULA.test(typed) || LOOKS_LIKE_NUMBER_OR_DATE.test(typed);
  return wouldChange ? `'${typed}` : typed;
}

function inBothUnits(lengthM: number): string[] {
  return [lengthM.toFixed(2), (lengthM / M_PER_FT).toFixed(1)];
}

function inPlayingOrder(scorecard: Scorecard): Putt[] {
  return holesOf(scorecard, scorecard.round.startHole).flatMap(({ putts }) => putts);
}

/** One row for each putt. What isn't known is left empty. */
export function puttsCsv(scorecards: Scorecard[]): string {
  const rows = scorecards.flatMap((scorecard) => {
    const { startedAt, courseName, stimpFt } = scorecard.round;
    const round = [lightFormat(startedAt, 'yyyy-MM-dd HH:mm'), asText(courseName ?? ''), stimpFt];
    return inPlayingOrder(scorecard).map((putt) => [
      ...round,
      putt.hole,
      putt.seq,
      ...inBothUnits(putt.startDistM),
      putt.slopeBand,
      putt.breakDir,
      putt.outcome,
      ...inBothUnits(putt.leaveDistM),
      putt.sg.toFixed(3),
    ]);
  });
  return BYTE_ORDER_MARK + Papa.unparse([HEADINGS, ...rows]);
}
