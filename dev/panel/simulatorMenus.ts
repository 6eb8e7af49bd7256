import { PUTTS } from '../simulator/green';
import type { Setup } from '../simulator/setup';

/** Each choice's label, and what it changes from the usual setup. The first changes nothing. */
export type Menu = Record<string, Partial<Setup>>;

/** No two menus set the same part of the setup. */
export const SIMULATOR_MENUS: Record<string, Menu> = {
  Putt: {
    '3 m, right to left': {},
    'Short, downhill': { putt: PUTTS.short },
    'Long double breaker': { putt: PUTTS.doubleBreaker },
    'Up a tier': { putt: PUTTS.tier },
    'Nearly flat': { putt: PUTTS.nearlyFlat },
    'Too short': { putt: PUTTS.tooShort },
    'Too long': { putt: PUTTS.tooLong },
  },
  Fault: {
    None: {},
    'Motion denied': { motion: 'denied' },
    'Motion absent': { motion: 'absent' },
    'Sensors go silent': { motion: 'silent' },
    'Never settles': { handling: 'restless' },
    'Face down': { handling: 'faceDown' },
    'Camera denied': { camera: 'denied' },
    'Camera absent': { camera: 'absent' },
    'Camera fails': { camera: 'failing' },
    'Lens covered': { camera: 'covered' },
    'Lens covered for 1 s': { lensCoveredS: 1 },
    'Lens covered for 3 s': { lensCoveredS: 3 },
    Running: { handling: 'running' },
    'Far from flat': { handling: 'tilted' },
    'Moves off the line': { handling: 'movesOff' },
    'Turns away and back': { handling: 'turnsAway' },
    'Roll of 5 ft': { rollDistanceM: 1.52 },
    'Roll of 18 ft': { rollDistanceM: 5.5 },
    'Roll leaves the view': { rollEnding: 'leavesView' },
    'Roll hits a ball': { rollEnding: 'hitsBall' },
    'Roll drops in a cup': { rollEnding: 'holed' },
  },
  Phone: {
    iOS: {},
    'iOS, stabilised lens': { hasStabiliser: true },
    Android: { platform: 'android', rowPaddingBytes: 64 },
    'Android, stabilised lens': { platform: 'android', rowPaddingBytes: 64, hasStabiliser: true },
  },
  'Sensor errors': { On: {}, Off: { sensorErrors: 'off' }, Rough: { sensorErrors: 'rough' } },
  Frames: { 'Full size': {}, 'Half size': { frameScale: 0.5 } },
  Light: { Sun: {}, Shade: { light: 'shade' }, Dark: { light: 'dark' } },
  Ball: {
    White: {},
    Yellow: { ballColour: 'yellow' },
    Orange: { ballColour: 'orange' },
    Marker: { hasMarker: true },
    'Two balls': { hasSecondBall: true },
  },
  Cup: { Plain: {}, 'White liner': { hasCupLiner: true }, Flagstick: { hasFlagstick: true } },
  Walk: {
    'Over the line': {},
    'Beside the line': { path: 'beside' },
    'Round another line': { path: 'detour' },
  },
  Roll: {
    Struck: {},
    'From the hand': { release: 'byHand' },
    'Phone propped': { isPropped: true },
    'Among other balls': { hasClutter: true },
  },
};
