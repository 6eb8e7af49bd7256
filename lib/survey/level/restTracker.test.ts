import { RestTracker } from './restTracker';

/** The events from a phone that does not turn, and feels `forceAt(index)` 100 times a second. */
function eventsOf(seconds, forceAt) {
  const tracker = new RestTracker();
  return Array.from({ length: 100 * seconds }, (_, index) =>
    tracker.take({ timeS: index / 100, forceMps2: forceAt(index), rateRadPerS: [0, 0, 0] }),
  ).filter(Boolean);
}

test('a phone that is left lying makes one rest', () => {
  expect(eventsOf(90, () => [0, 0, 9.81])).toMatchObject([{ kind: 'rested' }]);
});

test('half a second of stillness is not a rest', () => {
  expect(eventsOf(0.5, () => [0, 0, 9.81])).toEqual([]);
});

test('jolts are left out of a rest’s force', () => {
  const [{ rest }] = eventsOf(1, (index) => [index % 20 === 0 ? 3 : 0.2, 0, 9.81]);
  expect(rest.forceMps2[0]).toBeCloseTo(0.2, 6);
});

test('a phone propped at 30° is not lying on a green', () => {
  expect(eventsOf(3, () => [0, 4.9, 8.5])).toEqual([]);
});

test('a phone on something that shakes is not at rest', () => {
  expect(eventsOf(3, (index) => [0, 0, 9.81 + Math.sin(index)])).toEqual([]);
});

test('a phone on its screen is reported', () => {
  expect(eventsOf(1, () => [0, 0, -9.81])).toEqual([{ kind: 'faceDown' }]);
});
