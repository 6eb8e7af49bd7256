import { convertSensorEvents } from '@/lib/motion/sensorEvents';
import type { MotionSample, MotionService } from '@/types/motion';

export type SensorProblem = 'denied' | 'absent' | 'silent';

/**
 * Silence is counted in checks, not read from a clock. A busy JavaScript thread holds up samples and
 * checks alike, so however long it stalls it adds one check.
 */
const CHECK_INTERVAL_MS = 250;
const SILENT_CHECKS_ALLOWED = 8;

function listen(
  motion: MotionService,
  onSample: (sample: MotionSample) => void,
  onSilence: () => void,
): () => void {
  let silentChecks = 0;
  const watchdog = setInterval(() => {
    silentChecks++;
    if (silentChecks > SILENT_CHECKS_ALLOWED) onSilence();
  }, CHECK_INTERVAL_MS);
  const unsubscribe = motion.subscribe(
    convertSensorEvents((sample) => {
      silentChecks = 0;
      onSample(sample);
    }),
  );
  return () => {
    clearInterval(watchdog);
    unsubscribe();
  };
}

/** Asks for the sensors and starts them. The returned function stops them, even before they start. */
export function startMotion(
  motion: MotionService,
  onSample: (sample: MotionSample) => void,
  onProblem: (problem: SensorProblem) => void,
): () => void {
  let isStopped = false;
  let stopListening: (() => void) | undefined;

  void motion
    .requestAccess()
    .catch(() => 'silent' as const)
    .then((access) => {
      if (isStopped) return;
      if (access === 'granted') stopListening = listen(motion, onSample, () => onProblem('silent'));
      else onProblem(access);
    });

  return () => {
    isStopped = true;
    stopListening?.();
  };
}
