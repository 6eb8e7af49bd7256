import type { LumaFrame } from '@/types/camera';
import type { SensorEvent } from '@/types/motion';
import type { Device } from '@/types/services';
import type { Shot } from '../camera/shot';
import { WAITING_WORDS } from '../golfer/stand';
import type { Step } from '../golfer/steps';
import type { Setup } from '../setup';
import { Simulation } from '../Simulation';

type EventListener = (event: SensorEvent) => void;
type FrameListener = (frame: LumaFrame, shot: Shot) => void;

interface SimulatorStatus {
  setup: Setup;
  /** What the golfer is doing. */
  words: string;
  /** Simulated seconds for each second of the timer. */
  pace: number;
}

const TIMER_S = 0.02;

/**
 * Runs a simulation from a timer, for as long as the app listens to its sensors or camera. Each beat
 * moves it on by the same amount, so a slow machine slows the golfer and never loses a sample.
 */
export class LiveSimulator {
  private readonly eventListeners = new Set<EventListener>();
  private readonly frameListeners = new Set<FrameListener>();
  private readonly statusListeners = new Set<() => void>();
  private timer: ReturnType<typeof setInterval> | null = null;

  readonly simulation = new Simulation(
    {},
    {
      onEvent: (event) => this.eventListeners.forEach((listener) => listener(event)),
      onFrame: (frame, shot) => this.frameListeners.forEach((listener) => listener(frame, shot)),
    },
  );

  private status: SimulatorStatus = {
    setup: this.simulation.setup,
    words: WAITING_WORDS,
    pace: 1,
  };

  constructor(private readonly device: Pick<Device, 'platform'>) {}

  get setup(): Setup {
    return this.simulation.setup;
  }

  get areSensorsOn(): boolean {
    return this.eventListeners.size > 0;
  }

  get isCameraOn(): boolean {
    return this.frameListeners.size > 0;
  }

  /** Has the golfer do what a prompt asks, and returns the timer's seconds until it is time to tap. */
  follow(step: Step): number {
    const seconds = this.simulation.follow(step);
    this.publish();
    return seconds / this.status.pace + TIMER_S;
  }

  change(changes: Partial<Setup>): void {
    this.simulation.change(changes);
    this.device.platform = this.setup.platform;
    this.publish();
  }

  setPace(pace: number): void {
    this.publish(pace);
  }

  getStatus = (): SimulatorStatus => this.status;

  onStatusChange = (listener: () => void): (() => void) =>
    this.listen(this.statusListeners, listener);

  onEvent = (listener: EventListener): (() => void) => this.listen(this.eventListeners, listener);

  onFrame = (listener: FrameListener): (() => void) => this.listen(this.frameListeners, listener);

  private listen<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
    listeners.add(listener);
    this.startOrStop();
    return () => {
      listeners.delete(listener);
      this.startOrStop();
    };
  }

  private startOrStop(): void {
    this.simulation.isFilming = this.isCameraOn;
    if (this.areSensorsOn || this.isCameraOn) {
      this.timer ??= setInterval(() => this.beat(), TIMER_S * 1000);
    } else if (this.timer !== null) {
      clearInterval(this.timer);
      this.timer = null;
    }
    this.publishNewWords();
  }

  private beat(): void {
    this.simulation.run(TIMER_S * this.status.pace);
    this.publishNewWords();
  }

  private get words(): string {
    return this.timer === null ? WAITING_WORDS : this.simulation.words;
  }

  private publishNewWords(): void {
    if (this.words !== this.status.words) this.publish();
  }

  private publish(pace = this.status.pace): void {
    this.status = { setup: this.setup, words: this.words, pace };
    this.statusListeners.forEach((listener) => listener());
  }
}
