import { addMinutes } from 'date-fns/addMinutes';
import { HOLE_COUNT } from '@/lib/rounds/holes';
import { strokesGained } from '@/lib/rounds/strokesGained';
import type { Band } from '@/lib/stats/bandGroups';
import type { Lie, Round, Scorecard } from '@/types/round';
import type { Random } from '../simulator/random';
import { strike } from './golfer';
import { chooseGrades, chooseLengthM, lieOf, SAMPLE_STIMP_FT, type ReadPutt } from './sampleReads';

const COURSE_NAMES = ['Heather Links', 'Old Mill', null, 'Saltmarsh'];
const MINUTES_A_HOLE = 13;
const NINE_HOLES_EVERY = 6;
const LOG_ONLY_EVERY = 7;
const GIVEN_WITHIN_M = 0.3;
const READ_FROM_M = 1;

const GIVEN = { outcome: 'given', leaveDistM: 0 } as const;

interface Play {
  putts: Scorecard['putts'];
  readPutts: ReadPutt[];
}

function playHole(round: Round, hole: number, random: Random, weakness?: Band): Play {
  const createdAt = addMinutes(round.startedAt, hole * MINUTES_A_HOLE).toISOString();
  const play: Play = { putts: [], readPutts: [] };
  let lengthM = chooseLengthM(random);
  for (let seq = 1; lengthM > 0; seq++) {
    const id = `${round.id}-${hole}-${seq}`;
    let lie: Lie = { startDistM: lengthM, slopeBand: null, breakDir: null, readId: null };
    if (round.mode === 'withReads' && lengthM >= READ_FROM_M) {
      const grades = chooseGrades(random);
      const readPutt = { id: `${id}-read`, createdAt, roundPuttId: id, lengthM, grades };
      play.readPutts.push(readPutt);
      lie = lieOf(readPutt);
    }
    const struck = {
      ...lie,
      ...(lengthM < GIVEN_WITHIN_M ? GIVEN : strike(lie, random, weakness)),
    };
    play.putts.push({ id, roundId: round.id, hole, seq, ...struck, sg: strokesGained(struck) });
    lengthM = struck.leaveDistM;
  }
  return play;
}

/** The season's finished round of this number, counting from 1. */
export function sampleRound(
  number: number,
  startedAt: Date,
  random: Random,
  weakness?: Band,
): Scorecard & Play {
  const holeCount = number % NINE_HOLES_EVERY === 0 ? HOLE_COUNT / 2 : HOLE_COUNT;
  const round: Round = {
    id: `r${number}`,
    startedAt: startedAt.toISOString(),
    endedAt: addMinutes(startedAt, holeCount * MINUTES_A_HOLE).toISOString(),
    courseName: COURSE_NAMES[number % COURSE_NAMES.length],
    status: 'finished',
    stimpFt: SAMPLE_STIMP_FT,
    mode: number % LOG_ONLY_EVERY === 0 ? 'logOnly' : 'withReads',
    startHole: 1,
    currentHole: holeCount,
    holeEndings: [],
    draft: null,
  };
  const holes = Array.from({ length: holeCount }, (_, index) =>
    playHole(round, index + 1, random, weakness),
  );
  return {
    round,
    putts: holes.flatMap(({ putts }) => putts),
    readPutts: holes.flatMap(({ readPutts }) => readPutts),
  };
}
