import { act, fireEvent } from 'expo-router/testing-library';
import { isLoaded } from '@/store/persistence/status';
import { pass, relaunchApp } from '../testing/renderApp';
import { checkPutts } from './checkPutts';
import { Coverage } from './Coverage';
import { layOutNewViews, look } from './look';

/** React renders only between passes, so a long wait is cut up for prompts to change during it. */
const SLICE_S = 0.5;

/** The running app in a golfer's hands. Whatever is done to it, the putts are checked afterwards. */
export class Tour {
  coverage = new Coverage();
  /** What has been done, in words. */
  log = [];
  tapCount = 0;
  /** How long the golfer still needs for what the prompt asks. */
  golferNeedsS = 0;
  /** The putts as they last stood with no warning that they were unsaved. */
  savedPutts = [];

  constructor({ standIns, store }) {
    this.standIns = standIns;
    this.store = store;
  }

  get moment() {
    return { view: this.view, state: this.store.getState() };
  }

  note(words) {
    this.log.push(`${this.view.route}: ${words}`);
  }

  async lookAgain() {
    layOutNewViews();
    await pass(0);
    const view = look();
    if (view.prompt !== this.view?.prompt) {
      this.golferNeedsS = view.prompt ? this.standIns.simulator.follow(view.prompt) : 0;
    }
    this.view = view;

    const state = this.store.getState();
    if (isLoaded(state.storageStatus) && !view.warnsOfUnsavedData) this.savedPutts = state.putts;
    this.coverage.countSeen(view, state);
  }

  /** Makes something happen. `label` names the control, if it is a press. */
  async cause(happen, label = '') {
    const { moment: before, savedPutts } = this;
    await act(async () => happen());
    await this.lookAgain();

    const after = this.moment;
    if (isLoaded(before.state.storageStatus)) checkPutts(label, before, after);
    else this.checkLoaded(savedPutts);
  }

  async tap({ element, label }) {
    this.note(`tap "${label}"`);
    this.tapCount++;
    this.coverage.countPress(this.view.route, label);
    // A handler's promise may be waiting for time to pass, so it is not awaited.
    await this.cause(() => void fireEvent.press(element), label);
    // Deleting needs no room, so it is stored even while saves fail.
    if (label === 'Delete everything') this.savedPutts = [];
  }

  async wait(seconds) {
    for (let leftS = seconds; leftS > 0; leftS -= SLICE_S) {
      const sliceS = Math.min(leftS, SLICE_S);
      this.golferNeedsS -= sliceS;
      await this.cause(() => jest.advanceTimersByTimeAsync(sliceS * 1000));
    }
  }

  async relaunch(url) {
    this.note(`relaunch at ${url}`);
    const { savedPutts } = this;
    // React Native's mocks remember every call, which would keep each launch in memory.
    jest.clearAllMocks();
    this.store = (await relaunchApp(this.standIns, url)).store;
    this.view = null;
    await this.lookAgain();
    this.checkLoaded(savedPutts);
  }

  checkLoaded(savedPutts) {
    const { storageStatus, putts } = this.store.getState();
    // Undo can bring a putt back at another place in the list.
    const byId = (list) => Object.fromEntries(list.map((putt) => [putt.id, putt]));
    if (isLoaded(storageStatus)) expect(byId(putts)).toEqual(byId(savedPutts));
  }
}
