import type { Size } from '@/types/geometry';
import type { Device } from '@/types/services';
import { planePutt, PUTTS, type Green, type Putt } from './green';

/** The phone, and the light that it works in. */
interface PhoneSetup {
  platform: Device['platform'];
  /** Each seed is another phone, with its own flaws. */
  seed: number;
  sensorErrors: 'off' | 'on' | 'rough';
  motion: 'working' | 'denied' | 'absent' | 'silent';
  camera: 'working' | 'denied' | 'absent' | 'failing' | 'covered';
  light: 'sun' | 'shade' | 'dark';
  /** Live, the camera view sets this. */
  frameSize: Size;
  /** Below 1, the camera delivers smaller frames than it is asked for, which makes a test quicker. */
  frameScale: number;
  framesPerS: number;
  droppedFrameShare: number;
  rowPaddingBytes: number;
  /** Whether iOS delivers them. Android never does. */
  hasIntrinsics: boolean;
  /** How far Android's frame clock is ahead of its sensors'. */
  androidFrameClockAheadS: number;
  hasRollingShutter: boolean;
  hasStabiliser: boolean;
}

/** The green, and what the golfer does on it. */
interface PlaySetup {
  putt: Putt;
  hasMarker: boolean;
  /** Someone else's ball, beside the golfer's and as far from the cup. */
  hasSecondBall: boolean;
  hasFlagstick: boolean;
  hasCupLiner: boolean;
  /**
   * `restless` never lets the phone settle on the grass, and waves it about during a roll.
   * `faceDown` spoils a level read, `running` and `tilted` a walk, and the last two a sighting.
   */
  handling: 'careful' | 'restless' | 'faceDown' | 'running' | 'tilted' | 'movesOff' | 'turnsAway';
  /** `detour` steps round someone else's line. */
  path: 'onLine' | 'beside' | 'detour';

  /** Balls are rolled out along its y axis, and back. */
  practiceGreen: Green;
  stimpFt: number;
  rollDistanceM: number;
  rollEnding: 'stops' | 'leavesView' | 'hitsBall' | 'holed';
  release: 'struck' | 'byHand';
  /** How long the ball is out of sight once it starts. */
  hiddenRollS: number;
  ballColour: 'white' | 'yellow' | 'orange';
  /** Other balls, a shoe and a putter head, in view of a roll. */
  hasClutter: boolean;
  isPropped: boolean;
  /** How long a finger covers the lens, from a second into the walk out. */
  lensCoveredS: number;
}

export interface Setup extends PhoneSetup, PlaySetup {}

const DEFAULT_PHONE: PhoneSetup = {
  platform: 'ios',
  seed: 1,
  sensorErrors: 'on',
  motion: 'working',
  camera: 'working',
  light: 'sun',
  frameSize: { width: 1280, height: 720 },
  frameScale: 1,
  framesPerS: 30,
  droppedFrameShare: 0,
  rowPaddingBytes: 0,
  hasIntrinsics: true,
  androidFrameClockAheadS: 73_512.4,
  hasRollingShutter: true,
  hasStabiliser: false,
};

export const DEFAULT_PLAY: PlaySetup = {
  putt: PUTTS.rightToLeft,
  hasMarker: false,
  hasSecondBall: false,
  hasFlagstick: false,
  hasCupLiner: false,
  handling: 'careful',
  path: 'onLine',
  practiceGreen: planePutt(0, 0.3, 1),
  stimpFt: 11,
  rollDistanceM: 3.4,
  rollEnding: 'stops',
  release: 'struck',
  hiddenRollS: 0,
  ballColour: 'white',
  hasClutter: false,
  isPropped: false,
  lensCoveredS: 0,
};

export const DEFAULT_SETUP: Setup = { ...DEFAULT_PHONE, ...DEFAULT_PLAY };
