import type { FrameReport } from '@/types/camera';
import type { SensorEvent } from '@/types/motion';
import type { Recording, Tap } from '../replay/recording';
import type { Shelf } from './shelf';

const FRAME_TICKS_PER_S = { ios: 1, android: 1e9 };

/** Builds one recording. Frames go straight to their file, and the rest is written on saving. */
export class Recorder {
  private readonly recording: Recording;
  /** Taps and frames are timed by the latest sensor event, as they are in the app. */
  private nowS: number | null = null;
  private isOver = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly name: string,
    heading: Pick<Recording, 'kind' | 'platform' | 'stimpFt'>,
  ) {
    this.recording = { ...heading, taps: [], sensors: {}, camera: null };
  }

  takeEvent(event: SensorEvent): void {
    const { sensors } = this.recording;
    if (event.stream === 'deviceMotion') {
      (sensors.deviceMotion ??= []).push(event.reading);
      this.nowS = event.reading.accelerationIncludingGravity.timestamp;
    } else {
      (sensors[event.stream] ??= []).push(event.reading);
      this.nowS = Math.max(event.reading.timestamp, this.nowS ?? -Infinity);
    }
  }

  takeFrame({ frame, findings: pixels }: FrameReport<Uint8Array>): void {
    // A frame still on its way would otherwise bring a discarded folder back.
    if (this.isOver) return;
    const { width, height, intrinsics, timeS } = frame;
    const arrivedAt = this.sensorTimeS();
    this.shelf.append(this.name, 'frames.gray', pixels);
    const frames = this.recording.camera?.frames ?? [];
    frames.push({ timestamp: timeS * FRAME_TICKS_PER_S[this.recording.platform], arrivedAt });
    // Intrinsics move with the focus, and the latest are those after it has settled.
    this.recording.camera = { width, height, intrinsics, frames };
  }

  takeTap(tap: Tap): void {
    this.recording.taps.push({ t: this.sensorTimeS(), tap });
  }

  save(): void {
    this.isOver = true;
    this.shelf.append(this.name, 'recording.json', JSON.stringify(this.recording));
  }

  discard(): void {
    this.isOver = true;
    this.shelf.remove(this.name);
  }

  private sensorTimeS(): number {
    if (this.nowS === null) throw new Error('The motion sensors have sent nothing.');
    return this.nowS;
  }
}
