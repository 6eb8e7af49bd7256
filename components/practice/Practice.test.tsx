import { act, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { pass, press, relaunchApp, renderApp } from '@/dev/testing/renderApp';
import { asStored, newCard } from '@/dev/testing/scorecards';
import { surveySurface } from '@/lib/putt/surveySurface';
import { readComputed } from '@/store/reads';

const GUESS_FIRST = { settings: { guessFirst: true } };
const READ = /^Aim \d+ centimetres/;

/** Opens the Result of a 3 m putt across a plane. At 2% it is aimed 28.6 cm right. */
async function readPutt(stored = {}, sideGradePct = 2) {
  const app = await renderApp({
    stored,
    prepare: ({ simulator }) => simulator.change({ camera: 'denied' }),
  });
  const survey = surveySurface((x) => (sideGradePct / 100) * x, 3);
  const read = await act(async () => app.store.dispatch(readComputed(survey, 'level')));
  await act(async () => router.push(`/result/${read.id}`));
  return { ...app, read };
}

async function pressEach(...names) {
  for (const name of names) await press(name);
}

const guessFourCmRight = () => pressEach('Move aim right', 'Move aim right', 'Reveal');

describe('tries', () => {
  test('each tap adds to the tally', async () => {
    await readPutt();
    await pressEach('Made', 'Missed short', 'Missed left', 'Missed short');
    expect(screen.getByText('Made 1 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Missed 2 short, 1 left')).toBeOnTheScreen();
  });

  test('undo takes back the last one', async () => {
    const { store } = await readPutt();
    await pressEach('Made', 'Missed long', 'Undo the last try');
    expect(store.getState().tries).toMatchObject([
      { outcome: 'made', lengthM: 3, breakDir: 'left' },
    ]);
  });

  test('they are not offered in a round', async () => {
    await readPutt(asStored(newCard()));
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
    expect(screen.queryByText('Practise this putt')).toBeNull();
  });
});

describe('Guess first', () => {
  test('while guessing, two opposite putts look, sound and feel the same', async () => {
    async function guessingAt(sideGradePct) {
      AccessibilityInfo.announceForAccessibility.mockClear();
      const { standIns } = await readPutt(GUESS_FIRST, sideGradePct);
      await pass(10);
      const drawn = screen.root
        .findAll(({ type }) => type === 'Text' || String(type).startsWith('RNSVG'))
        .filter((element) => !isHiddenFromAccessibility(element))
        .map(({ props: { children, d, x1, x2, cx } }) => [
          typeof children === 'string' && children,
          d,
          x1,
          x2,
          cx,
        ]);
      const labels = screen
        .getAllByLabelText(/./)
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
      const said = [...AccessibilityInfo.announceForAccessibility.mock.calls];
      screen.unmount();
      return { drawn, labels, said, felt: standIns.device.haptics };
    }
    expect(await guessingAt(2)).toEqual(await guessingAt(-3));
  });

  test('the read is then shown beside the guess', async () => {
    await readPutt(GUESS_FIRST);
    await guessFourCmRight();
    expect(screen.getByText('29 cm right')).toBeOnTheScreen();
    expect(screen.getByText('You saw 14% of the break.')).toBeOnTheScreen();
  });

  test('the guess is stored with the read’s aim', async () => {
    const { store } = await readPutt(GUESS_FIRST);
    await guessFourCmRight();
    expect(store.getState().guesses).toMatchObject([
      { guessOffsetCm: 4, aimOffsetCm: expect.closeTo(28.6, 0) },
    ]);
  });

  test('a corrected read judges the guess afresh', async () => {
    const { store } = await readPutt(GUESS_FIRST);
    await guessFourCmRight();
    await press('Re-simulate faster');
    const { guesses, reads } = store.getState();
    expect(guesses).toMatchObject([{ guessOffsetCm: 4, aimOffsetCm: reads[0].aimOffsetCm }]);
  });

  test('Skip shows the read and stores no guess', async () => {
    const { store } = await readPutt(GUESS_FIRST);
    await press('Skip');
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
    expect(store.getState().guesses).toEqual([]);
  });

  test('switching it on does not hide a read that has been seen', async () => {
    await readPutt();
    await press('Guess first', 'switch');
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
  });

  test('a read that is opened again is not guessed at', async () => {
    const { standIns, read } = await readPutt(GUESS_FIRST);
    await press('Skip');
    await relaunchApp(standIns, `/result/${read.id}`);
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
  });

  test('a guess on the demo green is judged but not stored', async () => {
    const { store } = await renderApp({ url: '/demo', stored: GUESS_FIRST });
    await guessFourCmRight();
    expect(screen.getByText(/^At the read’s pace, yours would have/)).toBeOnTheScreen();
    expect(store.getState().guesses).toEqual([]);
  });

  test('a demo putt that has been seen is not guessed at', async () => {
    await renderApp({ url: '/demo' });
    await press('Guess first', 'switch');
    await press('Next putt');
    expect(screen.queryByLabelText(READ)).toBeNull();
    await press('Sidehill', 'radio');
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
  });
});
