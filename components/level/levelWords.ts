import { CALIBRATION_REST_COUNT } from '@/lib/survey/level/calibration';
import type { LevelState } from '@/lib/survey/level/capture';

interface LevelWords {
  /** The step's name, whatever its wording. */
  step: string;
  /** A word or two, large enough to read standing over the phone. */
  headline: string;
  title: string;
  detail: string;
  brief?: string;
}

function calibrationWords({ phone, restCount }: LevelState): LevelWords {
  const step = `level-calibrate-${restCount + 1}`;
  if (restCount === 0) {
    return {
      step,
      headline: 'Calibrate',
      title: 'Lay the phone on the green',
      detail: 'Face up, in its case, anywhere smooth. Four short rests teach it true level, once.',
      brief: 'Face up, in its case',
    };
  }
  const headline = `${restCount} of ${CALIBRATION_REST_COUNT}`;
  if (phone === 'notTurned') {
    return {
      step,
      headline,
      title: 'That wasn’t a half turn',
      detail: 'Turn it until its top edge points the opposite way to the last gold rest.',
    };
  }
  return {
    step,
    headline,
    title: ['Turn it half way round', 'Turn it half way again', 'One last half turn'][
      restCount - 1
    ],
    detail: 'Swap its top and bottom ends on the same spot, and let go.',
  };
}

function ballWords({ phone }: LevelState): LevelWords {
  return {
    step: 'level-ball',
    headline: phone === 'taken' ? 'Calibrated' : 'Ball',
    title: 'Lay the phone beside the ball',
    detail:
      phone === 'awaited'
        ? 'Top edge to the cup, and let go. The screen turns gold once it lies still.'
        : 'Face up, clear of the line, with its top edge to the cup. Then tap Mark.',
  };
}

function cupWords({ phone, restCount }: LevelState): LevelWords {
  const taken = restCount === 1 ? 'Marked' : `Spot ${restCount - 1}`;
  return {
    step: 'level-cup',
    headline: phone === 'taken' ? taken : 'Cup',
    title: 'Lay it beside the cup',
    detail:
      phone === 'awaited'
        ? 'Point it the same way, and let go. The read appears once it lies still.'
        : 'Then tap Hole. On a long putt, rest it every three paces on the way, with no tap.',
  };
}

const WORDS = { calibrate: calibrationWords, ball: ballWords, cup: cupWords };

export function levelWords(state: LevelState): LevelWords {
  return WORDS[state.step](state);
}
