import { renderApp } from '../testing/renderApp';
import { asStored, playedCard } from '../testing/scorecards';
import { checkScreen } from './checkScreen';
import { Dice } from './Dice';
import { clearFaults } from './faults';
import { pickMove } from './moves';
import { Tour } from './Tour';

const TAPS = Number(process.env.TOUR_TAPS ?? 60);
const SEED = Number(process.env.TOUR_SEED ?? 1);

/** Longer than a double tap, so that the next tap is a deliberate one. */
const PAUSE_S = 0.4;
const TIME_LIMIT_MS = TAPS * 3000;
const MOVES_SHOWN = 30;

const FRESH_INSTALL = { stored: { settings: { hasSeenIntro: false } } };
/** A short tour might end before it had logged a putt to lose, so it starts with some. */
const MID_ROUND = { url: '/round', isPaid: true, stored: asStored(playedCard([[6, 1, 0]])) };
const START = process.env.TOUR_TAPS ? FRESH_INSTALL : MID_ROUND;

test(
  `a tour of ${TAPS} taps from seed ${SEED} meets no crash, dead end or lost putt`,
  async () => {
    jest.useFakeTimers({ now: new Date(2026, 5, 1, 9) });
    const loggedErrors = [];
    jest.spyOn(console, 'error').mockImplementation((...words) => loggedErrors.push(words));
    // The app warns, rightly, each time that a Live Activity is refused.
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const dice = new Dice(SEED);
    const tour = new Tour(await renderApp({ ...START, prepare: clearFaults }));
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
      await tour.cause(() => clearFaults(tour.standIns));
      await tour.relaunch('/');
    } catch (error) {
      console.log(`Up to tap ${tour.tapCount}:\n${tour.log.slice(-MOVES_SHOWN).join('\n')}`);
      throw error;
    }
    if (process.env.TOUR_TAPS) console.log(tour.coverage.report());
  },
  TIME_LIMIT_MS,
);
