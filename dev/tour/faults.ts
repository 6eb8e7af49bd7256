/** The dev panel's switches and menus, for the tour to flip. */
import { SIMULATOR_MENUS } from '../panel/simulatorMenus';
import { PUTTS } from '../simulator/green';
import { DEFAULT_SETUP } from '../simulator/setup';

/** Frames are most of the tour's cost, so they are small and few, and the walk is short. */
const CHEAP_SETUP = { frameScale: 0.5, framesPerS: 15, putt: PUTTS.short };

const SWITCHES = [
  { name: 'Store answers late', start: ({ billing }) => billing.set({ isSlow: true }) },
  { name: 'Store offline', start: ({ billing }) => billing.set({ isOffline: true }) },
  { name: 'Store refuses', start: ({ billing }) => billing.set({ isRefusing: true }) },
  { name: 'Disk full', start: ({ storage }) => (storage.isFull = true) },
  {
    name: 'Disk unreadable',
    start: ({ storage }) => (storage.fails = (call) => call === 'getItem'),
  },
  { name: 'Sharing fails', start: ({ sharing }) => sharing.setFailing(true) },
  { name: 'Live Activities off', start: ({ glance }) => glance.setActivitiesOn(false) },
  { name: 'Live Activity swiped away', start: ({ glance }) => glance.swipeActivityAway() },
];

const MENU_CHOICES = Object.entries(SIMULATOR_MENUS).flatMap(([title, menu]) =>
  Object.entries(menu)
    .slice(1)
    .map(([choice, changes]) => ({
      name: `${title}: ${choice}`,
      start: ({ simulator }) => simulator.change(changes),
    })),
);

/** The simulator's menus matter mostly while something is being measured. */
export function pickFault(dice, isMeasuring) {
  return dice.pick(dice.chance(isMeasuring ? 0.8 : 0.3) ? MENU_CHOICES : SWITCHES);
}

export function clearFaults({ billing, storage, sharing, glance, simulator }) {
  billing.set({ isSlow: false, isOffline: false, isRefusing: false });
  storage.isFull = false;
  storage.fails = () => false;
  sharing.setFailing(false);
  glance.setActivitiesOn(true);
  simulator.change({ ...DEFAULT_SETUP, ...CHEAP_SETUP, frameSize: simulator.setup.frameSize });
}
