import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '@/dev/testing/renderApp';
import { newCard } from '@/dev/testing/scorecards';

const PAST_ROLL = {
  id: 'past',
  createdAt: '2026-05-02T12:00:00.000Z',
  method: 'rollback',
  rollDistM: 3,
  v0Mps: 1.7,
  stimpFt: 11.5,
  preset: null,
};

async function savePosted(text) {
  fireEvent.changeText(screen.getByLabelText('Or the posted figure'), text);
  await press('Save');
}

test('one tap on a preset stores a measurement', async () => {
  const { store } = await renderApp({ url: '/speed' });
  await press('Tour, 13 ft', 'radio');
  expect(store.getState().speeds).toMatchObject([
    { method: 'preset', preset: 'tour', stimpFt: 13 },
  ]);
});

test('a change of mind between presets keeps only the last, beside earlier days’', async () => {
  const speeds = [{ ...PAST_ROLL, method: 'preset' }];
  const { store } = await renderApp({ url: '/speed', stored: { speeds } });
  await press('Tour, 13 ft', 'radio');
  await press('Fast, 12 ft', 'radio');
  expect(store.getState().speeds.map(({ stimpFt }) => stimpFt)).toEqual([11.5, 12]);
});

test('a new speed reaches the active round and no finished one', async () => {
  const rounds = [newCard({ id: 'old', status: 'finished' }).round, newCard().round];
  const { store } = await renderApp({ url: '/speed', stored: { rounds } });
  await press('Slow, 8 ft', 'radio');
  expect(store.getState().rounds.map(({ stimpFt }) => stimpFt)).toEqual([10, 8]);
});

test('a posted figure typed with a comma becomes the speed in use', async () => {
  await renderApp({ url: '/speed' });
  await savePosted(' 9,5 ');
  expect(screen.getByLabelText('Green speed (Stimp), 9.5 feet')).toBeOnTheScreen();
});

test('a posted figure out of range names the limit and saves nothing', async () => {
  const { store } = await renderApp({ url: '/speed' });
  await savePosted('17');
  expect(screen.getByText(/The most is 16 ft/)).toBeOnTheScreen();
  expect(store.getState().speeds).toEqual([]);
});

test('one tap reuses a past measurement without copying it', async () => {
  const { store } = await renderApp({ url: '/speed', stored: { speeds: [PAST_ROLL] } });
  await press(/Rolled out and back, 11.5 ft, \d May 2026/);
  expect(store.getState().settings.currentStimpFt).toBe(11.5);
  expect(store.getState().speeds).toEqual([PAST_ROLL]);
});
