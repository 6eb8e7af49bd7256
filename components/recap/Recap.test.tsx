import { fireEvent, screen, within } from '@testing-library/react-native';
import { press, renderApp } from '@/dev/testing/renderApp';
import { asStored, newCard, playedCard } from '@/dev/testing/scorecards';

/** A holed 10-footer, then two putts from 20 ft: (1.61 − 1) + (1.87 − 2) = +0.48. */
const FINISHED = playedCard(
  [
    [3.048, 0],
    [6.096, 0.6, 0],
  ],
  { status: 'finished' },
);

const openRecap = (...otherCards) =>
  renderApp({ url: '/recap/round', isPaid: true, stored: asStored(FINISHED, ...otherCards) });

test('check 10: Share passes a card with the putts and strokes gained to the share sheet', async () => {
  const { standIns } = await openRecap();
  await press('Share');
  const [{ view }] = standIns.sharing.shared;
  const shared = within(screen.getByTestId(view.props.testID));
  expect(shared.getByLabelText('Putts, 3')).toBeOnTheScreen();
  expect(shared.getByText('+0.48')).toBeOnTheScreen();
});

test('a share that fails says so', async () => {
  const { standIns } = await openRecap();
  standIns.sharing.setFailing(true);
  await press('Share');
  expect(screen.getByText('Couldn’t share the card. Try again.')).toBeOnTheScreen();
});

test('no text on the card follows the phone’s text size', async () => {
  await openRecap();
  const texts = within(screen.getByTestId('recap-card')).getAllByText(/./);
  expect(new Set(texts.map(({ props }) => props.allowFontScaling))).toEqual(new Set([false]));
});

test('the card follows an edit made after Finish', async () => {
  await openRecap();
  await press(/Edit putt 1 on hole 1/);
  fireEvent.changeText(screen.getByLabelText('Length'), '30 FT');
  await press('Save putt');
  // (1.98 − 1) + (1.87 − 2)
  expect(screen.getByLabelText('Strokes gained against tour, +0.85')).toBeOnTheScreen();
});

test('a finished round reopens on its next hole', async () => {
  await openRecap();
  await press(/Reopen round/);
  expect(screen.getByRole('heading', { name: 'Hole 3' })).toBeOnTheScreen();
});

test('reopening says why not while another round is in play', async () => {
  await openRecap(newCard({ id: 'other' }));
  await press(/Reopen round/);
  expect(screen.getByText('Finish the round in play first.')).toBeOnTheScreen();
});

test('a deleted round has left the list on going back to it', async () => {
  await renderApp({ url: '/round', isPaid: true, stored: asStored(FINISHED) });
  await press(/Heath Links/);
  await press('Delete round');
  await press('Delete round and putts');
  expect(screen.getByText(/No rounds yet/)).toBeOnTheScreen();
});

test('deleting a round asks first', async () => {
  const { store } = await openRecap();
  await press('Delete round');
  expect(store.getState().rounds).toHaveLength(1);
  await press('Delete round and putts');
  expect(store.getState()).toMatchObject({ rounds: [], putts: [] });
});
