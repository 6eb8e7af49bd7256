import { renderApp } from '../testing/renderApp';
import { checkScreen } from './checkScreen';
import { Dice } from './Dice';
import { clearFaults } from './faults';
import { pickMove } from './moves';
import { Tour } from './Tour';

const TAPS = Number(process.env.TOUR_TAPS ?? 80);
const SEED = Number(process.env.TOUR_SEED ?? 1);

/** Longer than a double tap, so that the next tap is a deliberate one. */
const PAUSE_S = 0.4;
const TIME_LIMIT_MS = TAPS * 3000;
const MOVES_SHOWN = 30;

test(
  `a tour of ${TAPS} taps from seed ${SEED} meets no crash, dead end or lost putt`,
  async () => {
    jest.useFakeTimers({ now: new Date(2026, 5, 1, 9) });
    const loggedErrors = [];
    jest.spyOn(console, 'error').mockImplementation((...words) => loggedErrors.push(words));
    const dice = new Dice(SEED);
    const freshInstall = { settings: { hasSeenIntro: false } };
    const tour = new Tour(await renderApp({ stored: freshInstall, prepare: clearFaults }));
    await tour.lookAgain();

    try {
      while (tour.tapCount < TAPS) {
        const move = pickMove(tour, dice);
        tour.coverage.countMove(move.name);
        await move(tour, dice);
        await tour.wait(PAUSE_S);
        expect(loggedErrors).toEqual([]);
        checkScreen(tour.moment);
      }
    } catch (error) {
      console.log(`Up to tap ${tour.tapCount}:\n${tour.log.slice(-MOVES_SHOWN).join('\n')}`);
      throw error;
    }
    if (process.env.TOUR_TAPS) console.log(tour.coverage.report());
  },
  TIME_LIMIT_MS,
);
