import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openResult } from '@/dev/testing/openResult';
import { pass, press, relaunchApp, renderApp } from '@/dev/testing/renderApp';
import { asStored, newCard } from '@/dev/testing/scorecards';

const GUESS_FIRST = { settings: { guessFirst: true } };
const READ = /^Aim \d+ centimetres/;

async function pressEach(...names) {
  for (const name of names) await press(name);
}

async function guessFourCmRight() {
  await pressEach('Move aim right', 'Move aim right', 'Reveal');
}

describe('tries', () => {
  test('each tap adds to the tally', async () => {
    await openResult();
    await pressEach('Made', 'Missed short', 'Missed left', 'Missed short');
    expect(screen.getByText('Made 1 of 4')).toBeOnTheScreen();
    expect(screen.getByText('Missed 2 short, 1 left')).toBeOnTheScreen();
  });

  test('undo takes back the last one', async () => {
    const { store } = await openResult();
    await pressEach('Made', 'Missed long', 'Undo the last try');
    expect(store.getState().tries).toMatchObject([
      { outcome: 'made', lengthM: 3, breakDir: 'left' },
    ]);
  });

  test('a miss has no low side where the read is too close to call', async () => {
    const { store } = await openResult({ sideGradePct: 0.1 });
    await press('Missed left');
    expect(store.getState()).toMatchObject({
      reads: [{ breakDir: 'left' }],
      tries: [{ breakDir: null }],
    });
  });

  test('they are not offered in a round', async () => {
    await openResult({ stored: asStored(newCard()) });
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
    expect(screen.queryByText('Practise this putt')).toBeNull();
  });
});

describe('Guess first', () => {
  test('while guessing, two opposite putts look, sound and feel the same', async () => {
    async function guessingAt(sideGradePct) {
      AccessibilityInfo.announceForAccessibility.mockClear();
      const { standIns } = await openResult({ stored: GUESS_FIRST, sideGradePct });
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
    await openResult({ stored: GUESS_FIRST });
    await guessFourCmRight();
    expect(screen.getByText('29 cm right')).toBeOnTheScreen();
    expect(screen.getByText('You saw 14% of the break.')).toBeOnTheScreen();
  });

  test('a screen reader hears the verdict with the read', async () => {
    await openResult({ stored: GUESS_FIRST });
    await guessFourCmRight();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^You saw 14% of the break\. Aim 29 centimetres right/),
    );
  });

  test('the guess is stored with the read’s aim', async () => {
    const { store } = await openResult({ stored: GUESS_FIRST });
    await guessFourCmRight();
    expect(store.getState().guesses).toMatchObject([
      { guessOffsetCm: 4, aimOffsetCm: expect.closeTo(28.6, 0) },
    ]);
  });

  test('a corrected read judges the guess afresh', async () => {
    const { store } = await openResult({ stored: GUESS_FIRST });
    await guessFourCmRight();
    await press('Re-simulate faster');
    const { guesses, reads } = store.getState();
    expect(guesses).toMatchObject([{ guessOffsetCm: 4, aimOffsetCm: reads[0].aimOffsetCm }]);
  });

  test('Skip shows the read and stores no guess', async () => {
    const { store } = await openResult({ stored: GUESS_FIRST });
    await press('Skip');
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
    expect(store.getState().guesses).toEqual([]);
  });

  test('a double tap on Skip does not discard the read', async () => {
    const { store } = await openResult({ stored: GUESS_FIRST });
    await press('Skip');
    fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
    expect(store.getState().reads).toHaveLength(1);
  });

  test('switching it on does not hide a read that has been seen', async () => {
    await openResult();
    await press('Guess first', 'switch');
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
  });

  test('a read that is opened again is not guessed at', async () => {
    const { standIns, store } = await openResult({ stored: GUESS_FIRST });
    await press('Skip');
    await relaunchApp(standIns, `/result/${store.getState().reads[0].id}`);
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
  });

  test('a guess on the demo green is judged but not stored', async () => {
    const { store } = await renderApp({ url: '/demo', stored: GUESS_FIRST });
    await guessFourCmRight();
    expect(screen.getByText(/^At the read’s pace, yours would have/)).toBeOnTheScreen();
    expect(store.getState().guesses).toEqual([]);
  });

  test('the next demo putt is hidden until it is guessed at', async () => {
    await renderApp({ url: '/demo' });
    await press('Guess first', 'switch');
    await press('Next putt');
    expect(screen.queryByLabelText(READ)).toBeNull();
  });

  test('a demo putt that has been seen is not guessed at', async () => {
    await renderApp({ url: '/demo' });
    await press('Guess first', 'switch');
    await press('Next putt');
    await press('Sidehill', 'radio');
    expect(screen.getByLabelText(READ)).toBeOnTheScreen();
  });
});

describe('Discard', () => {
  test('takes the guess with the read', async () => {
    const { store } = await openResult({ stored: GUESS_FIRST });
    await guessFourCmRight();
    await press('Discard');
    expect(store.getState().guesses).toEqual([]);
  });

  test('asks first once there are tries', async () => {
    const { store } = await openResult();
    await pressEach('Made', 'Discard');
    expect(store.getState()).toMatchObject({
      reads: [{ lengthM: 3 }],
      tries: [{ outcome: 'made' }],
    });
  });

  test('takes the tries with the read, once confirmed', async () => {
    const { store } = await openResult();
    await pressEach('Made', 'Discard');
    await press('Discard read and tries');
    expect(store.getState()).toMatchObject({ reads: [], tries: [] });
  });
});
