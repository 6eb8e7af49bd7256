import { FakeGlance } from '@/dev/glance.fake';
import { newCard } from '@/dev/testing/scorecards';
import { glanceOf } from '@/lib/glance/glanceOf';
import { GlanceSender } from './GlanceSender';

const onHole = (currentHole) => glanceOf(10, newCard({ currentHole }));
const noRound = glanceOf(10, undefined);
const shownHoles = () => system.surfaces.activities.map(({ hole }) => hole);

let system, sender, now;
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  now = new Date('2026-06-06T08:00:00Z');
  system = new FakeGlance();
  sender = new GlanceSender(system, () => now);
  await sender.send(onHole(1));
});
afterEach(() => jest.restoreAllMocks());

test('nothing is sent when nothing shown has changed', async () => {
  const onChange = jest.fn();
  system.onChange(onChange);
  await sender.send(onHole(1));
  expect(onChange).not.toHaveBeenCalled();
});

test('an activity that was swiped away stays away', async () => {
  system.swipeActivityAway();
  await sender.send(onHole(2));
  expect(shownHoles()).toEqual([]);
});

test('a swipe doesn’t hide the next round', async () => {
  system.swipeActivityAway();
  await sender.send(noRound);
  await sender.send(onHole(1));
  expect(shownHoles()).toEqual(['1']);
});

test('an activity that the system ended after eight hours returns with the next change', async () => {
  now = new Date('2026-06-06T16:01:00Z');
  await system.endActivity();
  await sender.send(onHole(2));
  expect(shownHoles()).toEqual(['2']);
});

test('a refused activity is asked for again with the next change', async () => {
  await sender.send(noRound);
  system.setActivitiesOn(false);
  await sender.send(onHole(1));
  system.setActivitiesOn(true);
  await sender.send(onHole(2));
  expect(shownHoles()).toEqual(['2']);
});

test('the system’s reason for a refusal is logged', async () => {
  await sender.send(noRound);
  system.setActivitiesOn(false);
  await sender.send(onHole(1));
  expect(console.warn).toHaveBeenCalledWith(new Error('Live Activities are turned off.'));
});

test('a refused widget doesn’t hold the activity back', async () => {
  system.updateWidgets = () => {
    throw new Error('Refused');
  };
  await sender.send(onHole(2));
  expect(shownHoles()).toEqual(['2']);
});

test('a round that starts while the last activity is still ending gets its own', async () => {
  const { endActivity } = system;
  system.endActivity = () => new Promise(setImmediate).then(endActivity);
  await Promise.all([sender.send(noRound), sender.send(onHole(10))]);
  expect(shownHoles()).toEqual(['10']);
});
