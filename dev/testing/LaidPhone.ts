import { RAD_PER_DEG } from '@/lib/constants';
import type { SensorEvent } from '@/types/motion';
import { flawsOf } from '../simulator/flaws';
import { onGrass } from '../simulator/golfer/level';
import { carry, stay, type Move } from '../simulator/golfer/moves';
import { poseOf, type Hold } from '../simulator/pose';
import { Random } from '../simulator/random';
import { senseEvent } from '../simulator/sensors';
import { DEFAULT_SETUP, type Setup } from '../simulator/setup';

const SAMPLE_S = 0.01;

/** A simulated phone that a test lays where it likes, which a careful golfer's routine would not. */
export class LaidPhone {
  onEvent: (event: SensorEvent) => void = () => {};

  private readonly setup: Setup;
  private readonly noise = new Random(1);
  private hold: Hold;
  private timeS = 0;

  constructor(changes: Partial<Setup> = {}) {
    this.setup = { ...DEFAULT_SETUP, ...changes };
    this.hold = onGrass(this.setup, { x: 0, y: -1 });
  }

  /** Carries it to a place in the putt's frame, and leaves it long enough to settle. */
  lay({ x = 0, y = 0, turnedDeg = 0 } = {}) {
    const from = this.hold;
    this.hold = onGrass(this.setup, { x, y }, turnedDeg * RAD_PER_DEG);
    this.play(carry('Carrying', () => from, this.hold));
    this.leave(1.4);
  }

  leave(seconds: number) {
    this.play(stay('Lying', this.hold, seconds));
  }

  /** Rocks it by a fifth of a degree where it lies, as a finger or a haptic does. */
  rock(seconds: number) {
    const { hold } = this;
    const swingRad = (elapsedS: number) => 0.0035 * Math.sin(10 * Math.PI * elapsedS);
    this.play({
      words: 'Rocking',
      durationS: seconds,
      holdAt: (elapsedS) => ({ ...hold, pitchRad: hold.pitchRad + swingRad(elapsedS) }),
    });
  }

  /** Lets time pass with no samples. */
  fallSilent(seconds: number) {
    this.timeS += seconds;
  }

  private play({ durationS, holdAt }: Move) {
    const startS = this.timeS;
    const phone = {
      poseAt: (timeS: number) => poseOf(holdAt(timeS - startS), timeS),
      flaws: flawsOf(this.setup),
      noise: this.noise,
    };
    for (; this.timeS < startS + durationS; this.timeS += SAMPLE_S) {
      this.onEvent(senseEvent(phone, 'deviceMotion', this.timeS));
    }
  }
}
