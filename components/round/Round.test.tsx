import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { press, relaunchApp, renderApp } from '@/dev/testing/renderApp';
import { asStored, newCard, playedCard } from '@/dev/testing/scorecards';
import { surveySurface } from '@/lib/putt/surveySurface';
import { readComputed } from '@/store/reads';

const openRound = (card = newCard(), settings = {}) =>
  renderApp({ url: '/round', isPaid: true, stored: { ...asStored(card), settings } });

async function tap(...names) {
  for (const name of names) await press(name);
}

/** Reads a 3 m putt across a 2% slope, with another screen over the round as the camera would be. */
async function openResult() {
  const { store, standIns } = await openRound();
  standIns.simulator.change({ camera: 'denied' });
  const survey = surveySurface((x) => 0.02 * x, 3, { sideGradePct: 0.12, lengthM: 0.02 });
  await act(async () => router.push('/rounds'));
  await act(async () =>
    router.replace(`/result/${store.dispatch(readComputed(survey, 'level')).id}`),
  );
  return store;
}

async function typeDistance(text) {
  fireEvent.changeText(screen.getByLabelText('Distance'), text);
  await tap('Use this distance');
}

test('check 7: a 3 m putt logged as made gains E(3 m) − 1', async () => {
  const { store } = await openRound();
  await tap('3 metres', 'Made');
  expect(store.getState().putts).toMatchObject([{ startDistM: 3, sg: expect.closeTo(0.602, 3) }]);
  expect(screen.getByText('1 hole, 1 putt · +0.60 vs tour')).toBeOnTheScreen();
});

test('a round starts on a recent course, at the chosen hole and in the chosen mode', async () => {
  const { store } = await openRound(playedCard([[3, 0]], { status: 'finished' }));
  await press('Heath Links', 'radio');
  await press(/Log only/, 'radio');
  await tap('Start on 10', 'Increase starting hole', 'Start round');
  expect(store.getState().rounds[1]).toMatchObject({
    courseName: 'Heath Links',
    currentHole: 11,
    mode: 'logOnly',
  });
});

test('a distance typed in feet and inches is understood when the units are metres', async () => {
  await openRound();
  await tap('Other distance');
  await typeDistance(`8'6"`);
  expect(screen.getByText('Putt 1 from 2.6 m')).toBeOnTheScreen();
});

test('a bad distance gets its message beside the field and saves nothing', async () => {
  const { store } = await openRound();
  await tap('Other distance');
  for (const [text, message] of [
    ['', /Enter a distance/],
    ['0', /more than zero/],
    ['-2', /negative/],
    ['ten', /in figures/],
    ['61', /The most is 60 m/],
  ]) {
    await typeDistance(text);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
  }
  expect(store.getState()).toMatchObject(asStored(newCard()));
});

test('a killed app resumes between a miss and its leave', async () => {
  const { standIns } = await openRound(newCard({ currentHole: 12 }));
  await tap('8 metres', 'Missed long');
  await relaunchApp(standIns);
  await tap(/Resume round, Hole 12/);
  expect(screen.getByText('Missed long. How far from the cup?')).toBeOnTheScreen();
});

test('Log only offers no read and no live strokes gained', async () => {
  await openRound(playedCard([[3, 0]], { mode: 'logOnly' }));
  expect(screen.getByText('1 hole, 1 putt · Log only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Read this putt' })).toBeNull();
});

test('a read putt is logged on its Result with its length, slope and break', async () => {
  const store = await openResult();
  await tap('Missed left', '0.5 metres');
  expect(store.getState().putts).toMatchObject([
    { startDistM: 3, slopeBand: 'moderate', breakDir: 'left', outcome: 'left', leaveDistM: 0.5 },
  ]);
  expect(screen.getByText('Putt 2 from 0.5 m')).toBeOnTheScreen();
});

test('the round doesn’t talk over a Result for a screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await openResult();
  expect(announce).not.toHaveBeenCalledWith('Putt 1 from 3 metres');
});

test('editing a putt in other units leaves its distances exact', async () => {
  const { store } = await openRound(playedCard([[3, 1]]), { units: 'ft' });
  await tap(/Edit putt 1 on hole 1, 9.8 feet/);
  await press('Long', 'radio');
  await tap('Save putt');
  expect(store.getState().putts).toMatchObject([{ startDistM: 3, outcome: 'long', leaveDistM: 1 }]);
});

test('finishing with no holes played offers to discard the round', async () => {
  const { store } = await openRound();
  await tap('Finish', 'Discard round');
  expect(store.getState().rounds).toEqual([]);
});

test('a golfer whose plan has lapsed can still log, finish and share the round', async () => {
  const { standIns } = await renderApp({ url: '/round', stored: asStored(newCard()) });
  await tap('3 metres', 'Made', 'Finish', 'Finish round', 'Share');
  expect(standIns.sharing.shared).toHaveLength(1);
});

test.each([
  ['Home', 'Demo green'],
  ['Stats', 'Work on'],
  ['Settings', 'Export putts'],
])('logging a putt doesn’t render the %s tab again', async (tab, words) => {
  const past = playedCard([[8, 2, 1, 0]], { id: 'past', status: 'finished' });
  await renderApp({ isPaid: true, stored: asStored(past, newCard()) });
  await press(tab, 'tab');
  const text = screen.getByText(words);
  await press('Round', 'tab');
  const propsOfLastRender = text.props;
  await tap('3 metres', 'Made');
  expect(text.props).toBe(propsOfLastRender);
});

test('Home’s banner has caught up when the golfer comes back to it', async () => {
  await renderApp({ isPaid: true, stored: asStored(newCard()) });
  await tap(/Resume round, Hole 1/, '3 metres', 'Made');
  await press('Home', 'tab');
  expect(screen.getByText('Hole 2 · Heath Links')).toBeOnTheScreen();
});
