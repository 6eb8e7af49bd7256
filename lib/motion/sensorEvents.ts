/**
 * Turns each platform's sensor events into motion samples, so that nothing else knows the platform.
 *
 *            force (m/s², +9.81 on z face up)    rate (rad/s about x, y, z)
 *   iOS      -accelerationIncludingGravity       rotationRate's gamma, beta, alpha, from degrees
 *   Android  the accelerometer, from g           the gyroscope, interpolated to the force's times
 */
import { GRAVITY_MPS2, RAD_PER_DEG } from '@/lib/constants';
import { mix, scale } from '@/lib/maths/vector';
import type { Vector3 } from '@/types/geometry';
import type { DeviceMotionReading, MotionSample, SensorEvent, SensorReading } from '@/types/motion';

function toVector({ x, y, z }: SensorReading): Vector3 {
  return [x, y, z];
}

/** Returns a listener for raw events. Samples come out in strictly rising time: repeats are dropped. */
export function convertSensorEvents(
  onSample: (sample: MotionSample) => void,
): (event: SensorEvent) => void {
  let lastTimeS = -Infinity;
  let lastRate: SensorReading | null = null;
  const forcesAwaitingRate: SensorReading[] = [];

  function emit(sample: MotionSample): void {
    if (sample.timeS <= lastTimeS) return;
    lastTimeS = sample.timeS;
    onSample(sample);
  }

  function takeDeviceMotion(reading: DeviceMotionReading): void {
    if (!reading.rotationRate) return;
    const { alpha, beta, gamma } = reading.rotationRate;
    emit({
      timeS: reading.accelerationIncludingGravity.timestamp,
      forceMps2: scale(toVector(reading.accelerationIncludingGravity), -1),
      rateRadPerS: scale([gamma, beta, alpha], RAD_PER_DEG),
    });
  }

  function takeRate(after: SensorReading): void {
    if (lastRate && after.timestamp <= lastRate.timestamp) return;
    const before = lastRate ?? after;
    lastRate = after;
    while (forcesAwaitingRate.length > 0 && forcesAwaitingRate[0].timestamp <= after.timestamp) {
      const [force] = forcesAwaitingRate.splice(0, 1);
      const sinceS = force.timestamp - before.timestamp;
      const share = sinceS > 0 ? sinceS / (after.timestamp - before.timestamp) : 0;
      emit({
        timeS: force.timestamp,
        forceMps2: scale(toVector(force), GRAVITY_MPS2),
        rateRadPerS: mix(toVector(before), toVector(after), share),
      });
    }
  }

  return (event) => {
    if (event.stream === 'deviceMotion') takeDeviceMotion(event.reading);
    else if (event.stream === 'gyroscope') takeRate(event.reading);
    else forcesAwaitingRate.push(event.reading);
  };
}
