import { closeSync, openSync, readSync } from 'node:fs';
import { join } from 'node:path';
import { convertSensorEvents } from '@/lib/motion/sensorEvents';
import { frameTimeS } from '@/lib/vision/frameTime';
import type { LumaFrame } from '@/types/camera';
import type { MotionSample } from '@/types/motion';
import type { Recording, Tap } from './recording';

export interface Listeners {
  onSample(sample: MotionSample): void;
  onTap(tap: Tap): void;
  onFrame?(frame: LumaFrame): void;
}

interface Moment {
  timeS: number;
  happen(): void;
}

function sensorMoments({ sensors }: Recording, listeners: Listeners): Moment[] {
  const onEvent = convertSensorEvents(listeners.onSample);
  const deviceMotion = (sensors.deviceMotion ?? []).map((reading) => ({
    timeS: reading.accelerationIncludingGravity.timestamp,
    happen: () => onEvent({ stream: 'deviceMotion', reading }),
  }));
  const raw = (['accelerometer', 'gyroscope'] as const).flatMap((stream) =>
    (sensors[stream] ?? []).map((reading) => ({
      timeS: reading.timestamp,
      happen: () => onEvent({ stream, reading }),
    })),
  );
  return [...deviceMotion, ...raw];
}

function readPixels(folder: string, index: number, pixels: Uint8Array): Uint8Array {
  const file = openSync(join(folder, 'frames.gray'), 'r');
  const bytesRead = readSync(file, pixels, 0, pixels.length, index * pixels.length);
  closeSync(file);
  if (bytesRead < pixels.length) throw new Error(`frames.gray ends before frame ${index}`);
  return pixels;
}

function frameMoments(recording: Recording, folder: string, listeners: Listeners): Moment[] {
  if (!recording.camera) return [];
  const { width, height, intrinsics, frames } = recording.camera;
  const buffer = new Uint8Array(width * height);
  return frames.map(({ timestamp, arrivedAt }, index) => ({
    timeS: arrivedAt,
    happen: () =>
      listeners.onFrame?.({
        pixels: readPixels(folder, index, buffer),
        width,
        height,
        bytesPerRow: width,
        timeS: frameTimeS(timestamp, recording.platform),
        intrinsics,
      }),
  }));
}

/**
 * Plays a recording in time order. As on a phone, a tap or a frame's arrival carries no time of its
 * own: the latest sample tells it.
 */
export function playRecording(recording: Recording, folder: string, listeners: Listeners): void {
  const taps = recording.taps.map(({ t, tap }) => ({
    timeS: t,
    happen: () => listeners.onTap(tap),
  }));
  [...sensorMoments(recording, listeners), ...frameMoments(recording, folder, listeners), ...taps]
    .sort((a, b) => a.timeS - b.timeS)
    .forEach((moment) => moment.happen());
}
