/** Everything that the tour can do next. */
import { router } from 'expo-router';
import { fireEvent } from 'expo-router/testing-library';
import { DESTINATIONS, linkTo } from '@/lib/glance/links';
import { entitlementRefreshed } from '@/store/billing';
import { clearFaults, pickFault } from './faults';
import { findAgain } from './look';
import { pickControl } from './pickControl';

const DOUBLE_TAP_S = 0.1;
/** Nobody waits for the golfer to walk the whole of a putt that is too long. */
const PATIENCE_S = 12;
const SHUTTER = /^(Mark|Hole|Done)$/;

const GOOD_TEXTS = ['3', '2,5', ' 8 FT ', '0.6', '11', '40 cm', `5'6"`, '9.5'];
const ODD_TEXTS = [
  '',
  ' ',
  '0',
  '-2',
  '1e9',
  '999',
  '1.2.3',
  '=1+1',
  '⛳',
  'Old Course '.repeat(30),
];

async function tap(tour, dice) {
  await tour.tap(pickControl(tour, dice));
}

async function doubleTap(tour, dice) {
  const control = pickControl(tour, dice);
  await tour.tap(control);
  await tour.wait(DOUBLE_TAP_S);
  const again = findAgain(control);
  if (!again) return;
  tour.note('and at once');
  await tour.tap(again);
}

async function type(tour, dice) {
  const { element, label } = dice.pick(tour.view.fields);
  const text = dice.pick(dice.chance(0.6) ? GOOD_TEXTS : ODD_TEXTS);
  tour.note(`type "${text}" into ${label}`);
  await tour.cause(() => fireEvent.changeText(element, text.slice(0, element.props.maxLength)));
  if (dice.chance(0.3)) {
    tour.note('press the return key');
    await tour.cause(() => fireEvent(element, 'submitEditing'), 'Return key');
  }
}

async function obeyPrompt(tour) {
  const { prompt } = tour.view;
  tour.note(`do as ${prompt} asks`);
  await tour.wait(Math.min(tour.golferNeedsS, PATIENCE_S));
  const shutter = tour.view.controls.find(({ label }) => SHUTTER.test(label));
  if (shutter && tour.view.prompt === prompt) await tour.tap(shutter);
}

async function pressAndroidBack(tour) {
  const { device } = tour.standIns;
  const sheet = tour.view.sheets.at(-1);
  tour.note('press the back button');
  await tour.cause(() => {
    if (sheet) fireEvent(sheet, 'requestClose');
    else if (device.pressBack) device.pressBack();
    else if (router.canGoBack()) router.back();
  });
}

async function idle(tour, dice) {
  const seconds = dice.pick([1, 3, 6]);
  tour.note(`wait ${seconds} s`);
  await tour.wait(seconds);
}

async function takeCall(tour) {
  const { device } = tour.standIns;
  tour.note('leave the app and come back');
  await tour.cause(() => device.setForeground(false));
  await tour.wait(1);
  await tour.cause(() => device.setForeground(true));
}

async function openLink(tour, dice) {
  const url = linkTo(dice.pick(DESTINATIONS));
  tour.note(`open ${url}`);
  await tour.cause(() => tour.standIns.glance.openLink(url));
}

async function relaunch(tour, dice) {
  await tour.relaunch(dice.chance(0.3) ? `/${dice.pick(DESTINATIONS)}` : '/');
}

async function startFault(tour, dice) {
  const { name, start } = pickFault(dice, tour.view.prompt !== undefined);
  tour.note(`set ${name}`);
  await tour.cause(() => start(tour.standIns));
}

async function endFaults(tour) {
  tour.note('clear the faults');
  await tour.cause(() => clearFaults(tour.standIns));
}

async function changeAccount(tour, dice) {
  const account = dice.pick(['none', 'active', 'trial', 'expired']);
  tour.note(`set the store account to ${account}`);
  await tour.cause(() => {
    tour.standIns.billing.set({ account, trialEndsAt: null });
    void tour.store.dispatch(entitlementRefreshed());
  });
}

export function pickMove({ view, golferNeedsS, store }, dice) {
  const canTap = view.controls.length > 0;
  const isPrompted = golferNeedsS > 0 || view.controls.some(({ label }) => SHUTTER.test(label));
  const isLockedOut = store.getState().storageStatus === 'loadFailed';
  const moves = [
    { move: obeyPrompt, weight: view.prompt && isPrompted ? 500 : 0 },
    { move: tap, weight: canTap ? 75 : 0 },
    { move: doubleTap, weight: canTap ? 12 : 0 },
    { move: type, weight: view.fields.length > 0 ? 30 : 0 },
    { move: pressAndroidBack, weight: view.hasHeader ? 10 : 3 },
    { move: startFault, weight: 5 },
    { move: endFaults, weight: isLockedOut ? 40 : 3 },
    { move: idle, weight: 2 },
    { move: relaunch, weight: 3 },
    { move: openLink, weight: 1.5 },
    { move: takeCall, weight: 1 },
    { move: changeAccount, weight: 1 },
  ];
  return dice.pick(moves, ({ weight }) => weight).move;
}
