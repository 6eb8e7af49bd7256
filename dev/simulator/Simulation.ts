import { convertSensorEvents } from '@/lib/motion/sensorEvents';
import type { LumaFrame } from '@/types/camera';
import type { MotionSample, SensorEvent } from '@/types/motion';
import { lensAt } from './camera/lens';
import { shoot, toFrame, type Shot } from './camera/shot';
import { flawsOf } from './flaws';
import { startActivity, type Activity } from './golfer/activity';
import { wait } from './golfer/stand';
import { ROUTINES, type Step } from './golfer/steps';
import { poseOf, type Pose } from './pose';
import { Random } from './random';
import { senseEvent, type MovingPhone } from './sensors';
import { DEFAULT_PLAY, DEFAULT_SETUP, type Setup } from './setup';

export interface SimulationListeners {
  onEvent?(event: SensorEvent): void;
  /** The same events, through the app's own conversion. */
  onSample?(sample: MotionSample): void;
  /** `shot` is the truth behind the frame: `shot.lens.project` tells where a point really appears. */
  onFrame?(frame: LumaFrame, shot: Shot): void;
}

const TICK_S = 0.005;
/** The sensors' clock counts from when the phone was switched on. */
const UPTIME_S = 4000;
/** From a frame's exposure to its arrival in the app. */
const FRAME_DELAY_S = 0.04;

/** What each platform reports on even and on odd ticks, which makes 100 Hz a stream. */
const STREAMS = {
  ios: ['deviceMotion', null],
  android: ['accelerometer', 'gyroscope'],
} as const;

/** A golfer with a phone on a green, on a clock that moves only when it is run. */
export class Simulation {
  setup: Setup;
  /** Frames are costly, so they are drawn only while this is set. */
  isFilming: boolean;

  private ticks = 0;
  private nextFrameS = UPTIME_S;
  private step: Step | null = null;
  private activity: Activity;
  private readonly phone: MovingPhone;
  private readonly cameraNoise: Random;
  private readonly convert?: (event: SensorEvent) => void;

  constructor(
    changes: Partial<Setup> = {},
    private readonly listeners: SimulationListeners = {},
  ) {
    this.setup = { ...DEFAULT_SETUP, ...changes };
    this.isFilming = listeners.onFrame !== undefined;
    this.activity = startActivity(wait(this.setup), UPTIME_S);
    this.phone = {
      poseAt: (timeS) => this.poseAt(timeS),
      flaws: flawsOf(this.setup),
      noise: new Random(this.setup.seed + 1000),
    };
    this.cameraNoise = new Random(this.setup.seed + 2000);
    this.convert = listeners.onSample && convertSensorEvents(listeners.onSample);
  }

  /** Now, on the sensors' clock. */
  get timeS(): number {
    return UPTIME_S + this.ticks * TICK_S;
  }

  /** What the golfer is doing. */
  get words(): string {
    return this.activity.wordsAt(this.timeS);
  }

  /** Where the phone truly is, or was. */
  poseAt(timeS: number): Pose {
    return poseOf(this.activity.holdAt(timeS), timeS);
  }

  /**
   * Has the golfer do what a prompt asks, and returns the seconds until it is done and time to tap.
   * If the clock has not yet run, the golfer starts in place.
   */
  follow(step: Step): number {
    const previous = this.ticks > 0 ? this.activity : undefined;
    this.step = step;
    this.activity = startActivity(ROUTINES[step](this.setup), this.timeS, previous);
    return this.activity.doneAtS - this.timeS + TICK_S;
  }

  /** A change to the phone shows at once. After any other, the golfer starts the step again. */
  change(changes: Partial<Setup>): void {
    this.setup = { ...this.setup, ...changes };
    this.phone.flaws = flawsOf(this.setup);
    if (this.step && Object.keys(changes).some((key) => key in DEFAULT_PLAY))
      this.follow(this.step);
  }

  run(seconds: number): void {
    const lastTick = this.ticks + Math.round(seconds / TICK_S);
    while (this.ticks < lastTick) {
      this.ticks++;
      this.sense();
      if (this.timeS >= this.nextFrameS + FRAME_DELAY_S) {
        if (this.isFilming) this.film(this.nextFrameS);
        this.nextFrameS += 1 / this.setup.framesPerS;
      }
    }
  }

  private sense(): void {
    const stream = STREAMS[this.setup.platform][this.ticks % 2];
    if (!stream || this.setup.motion !== 'working') return;
    const event = senseEvent(this.phone, stream, this.timeS);
    this.listeners.onEvent?.(event);
    this.convert?.(event);
  }

  private film(timeS: number): void {
    if (this.cameraNoise.uniform() < this.setup.droppedFrameShare) return;
    const lens = lensAt(this.setup, this.phone.poseAt, timeS);
    const shot = shoot(this.setup, this.activity.sceneAt(timeS), lens, timeS);
    this.listeners.onFrame?.(toFrame(this.setup, shot, this.cameraNoise), shot);
  }
}
