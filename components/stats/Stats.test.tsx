/** The figures here were worked out from the expected-putts table, apart from the app's code. */
import { act, screen } from '@testing-library/react-native';
import { pass, press, renderApp } from '@/dev/testing/renderApp';
import { asStored, playedCard } from '@/dev/testing/scorecards';
import { finishedCard, guessesOf, SMALL_SEASON } from '@/dev/testing/smallSeason';
import { putts, rounds } from '@/store/collections';
import { selectPastScorecards } from '@/store/rounds';

const TRIES = [
  [1, 'made'],
  [1, 'made'],
  [3, 'made'],
  [3, 'short'],
  [3, 'left'],
  [3, 'left'],
].map(([lengthM, outcome], index) => ({
  id: `try-${index}`,
  createdAt: '2026-06-20T12:00:00.000Z',
  readId: `read-${lengthM}`,
  breakDir: 'left',
  lengthM,
  outcome,
}));

const FIVE_GUESSES = guessesOf([10, 20], [-12, -40], [16, 20], [-35, -50], [27, 30]);

const TOUR_HEADLINE =
  'Strokes gained a round, −5.55, against a tour player, over 3 rounds\n10 holes, scaled to 18 a round';

function openStats(stored = asStored(...SMALL_SEASON)) {
  return renderApp({ url: '/stats', isPaid: true, stored });
}

function labelsLike(pattern) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

async function finishAnotherRound(store) {
  const card = finishedCard(22, [[[3, 'made']]]);
  await act(async () => {
    store.dispatch(rounds.saved([card.round]));
    store.dispatch(putts.saved(card.putts));
  });
  await pass(0);
}

describe('a small season', () => {
  test('gives its strokes gained, putts and three-putts per 18 holes', async () => {
    await openStats();
    expect(labelsLike(/a round,/)).toEqual([
      TOUR_HEADLINE,
      'Putts, 32.4, a round, 18 in all',
      '3-putts, 5.4, a round, 3 in all',
    ]);
  });

  test('names the band of five putts to work on, and not the worse one of four', async () => {
    await openStats();
    expect(labelsLike(/^Work on \d/)).toEqual([
      expect.stringContaining(
        'Severe slopes. 5 putts, −0.40 each. Costs 3.57 strokes a round. Drill: Find the steepest',
      ),
    ]);
  });

  test('gives each band’s make rate, count and tour rate', async () => {
    await openStats();
    expect(labelsLike(/: made/)).toEqual([
      '0–1 m: made 100%, 3 of 3. Tour 98%',
      '1–2 m: made 25%, 1 of 4. Tour 82%',
      '2–4 m: made 60%, 3 of 5. Tour 49%',
      '4–8 m: made 0%, 0 of 2. Tour 20%',
      '8 m+: made 0%, 0 of 2. Tour 7%',
      'Flat, under 1%: made 67%, 2 of 3. Tour 69%',
      'Moderate, 1–3%: made 50%, 2 of 4. Tour 45%',
      'Severe, over 3%: made 0%, 0 of 5. Tour 29%',
    ]);
  });

  test('counts its misses by pace and by side', async () => {
    await openStats();
    expect(labelsLike(/^(Short|Low side) \d/)).toEqual([
      'Short 2, Long 1',
      'Low side 3, High side 1',
    ]);
  });

  test('sums up each chart in words', async () => {
    await openStats();
    const summaries = screen.getAllByText(/^(Best|You holed|No clear)/);
    expect(summaries.map(({ props }) => props.children)).toEqual([
      'Best +0.91 (from 3 holes), worst −8.53 (from 4 holes).',
      'You holed 7 of 16. From the same distances a tour player holes about 9, as the ticks show.',
      'You holed 4 of 12. From the same distances a tour player holes about 5, as the ticks show.',
      'No clear habit in 3 missed putts.',
      'No clear habit in 4 missed putts.',
    ]);
  });

  test.each([
    ['Scratch, approx.', '−4.52, against a scratch golfer (approximate)'],
    ['90s, approx.', '−2.27, against a 90s golfer (approximate)'],
  ])('compares with %s', async (choice, figure) => {
    await openStats();
    await press(choice, 'radio');
    expect(screen.getByLabelText(figure, { exact: false })).toBeOnTheScreen();
  });

  test('steps back through its rounds without a drag', async () => {
    await openStats();
    const shown = labelsLike(/^Open recap/);
    for (let step = 0; step < 2; step++) {
      await press('Earlier round');
      shown.push(...labelsLike(/^Open recap/));
    }
    expect(shown).toEqual([
      'Open recap: +0.91, Heath Links, 15 Jun 2026, +0.15 over 3 holes',
      'Open recap: −8.06, Old Mill, 8 Jun 2026, −1.34 over 3 holes',
      'Open recap: −8.53, Heath Links, 1 Jun 2026, −1.89 over 4 holes',
    ]);
  });
});

test('a round still in play stays out', async () => {
  await openStats(asStored(...SMALL_SEASON, playedCard([[10, 0]])));
  expect(screen.getByLabelText(TOUR_HEADLINE)).toBeOnTheScreen();
});

test('with no rounds, it says how to get some', async () => {
  await openStats({});
  expect(screen.getByRole('button', { name: 'Play a round' })).toBeOnTheScreen();
});

test('with too few putts, Work on says how many more it needs', async () => {
  await openStats(asStored(SMALL_SEASON[0]));
  expect(screen.getByText('2 more putts needed')).toBeOnTheScreen();
});

describe('out of sight', () => {
  test('it works nothing out', async () => {
    const { store } = await openStats();
    await press('Home', 'tab');
    selectPastScorecards.resetRecomputations();
    await finishAnotherRound(store);
    expect(selectPastScorecards.recomputations()).toBe(0);
  });

  test('it catches up on its return', async () => {
    const { store } = await openStats();
    await press('Home', 'tab');
    await finishAnotherRound(store);
    await press('Stats', 'tab');
    expect(screen.getByLabelText(/over 4 rounds/)).toBeOnTheScreen();
  });
});

describe('practice', () => {
  test('tries have make rates of their own', async () => {
    await openStats({ tries: TRIES });
    expect(labelsLike(/: made/)).toEqual([
      '1–2 m: made 100%, 2 of 2. Tour 94%',
      '2–4 m: made 25%, 1 of 4. Tour 41%',
    ]);
  });

  test('tries leave the rounds’ figures alone', async () => {
    await openStats({ ...asStored(...SMALL_SEASON), tries: TRIES });
    expect(screen.getByLabelText(TOUR_HEADLINE)).toBeOnTheScreen();
    expect(screen.getByText(/^You holed 7 of 16/)).toBeOnTheScreen();
  });

  test('five guesses show the break seen each way', async () => {
    await openStats({ guesses: FIVE_GUESSES });
    expect(labelsLike(/ to (left|right),/)).toEqual([
      'Left to right, 50%, 2 guesses',
      'Right to left, 80%, 3 guesses',
    ]);
  });

  test('five guesses show whether the eye is improving', async () => {
    await openStats({ guesses: FIVE_GUESSES });
    expect(screen.getByText('Your eye is improving')).toBeOnTheScreen();
    expect(
      screen.getByText(/last 3 guesses were typically 20% .* 60% for the 2/),
    ).toBeOnTheScreen();
  });

  test('Guess first can still be switched off after five guesses', async () => {
    const { store } = await openStats({ guesses: FIVE_GUESSES, settings: { guessFirst: true } });
    await press('Guess first', 'switch');
    expect(store.getState().settings.guessFirst).toBe(false);
  });

  test('a guess at a doubtful read is not one of the five', async () => {
    await openStats({ guesses: guessesOf([10, 20], [10, 20], [10, 20], [10, 20], [10, 20, 11]) });
    expect(screen.getByText(/^1 guess to go/)).toBeOnTheScreen();
  });
});
