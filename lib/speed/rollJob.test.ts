import { planePutt } from '@/dev/simulator/green';
import { Simulation } from '@/dev/simulator/Simulation';
import { asSerialised } from '@/dev/testing/asSerialised';
import { inGlare } from '@/dev/testing/turfPicture';
import { RollCapture } from './RollCapture';
import { rollJob } from './rollJob';

/** A short roll on a slow green, in small frames, because every pixel has to be drawn. */
const QUICK_ROLL = {
  practiceGreen: planePutt(0, 0, 0),
  stimpFt: 8,
  rollDistanceM: 2.7,
  frameSize: { width: 800, height: 450 },
};
const UNFILMED_ADDRESS_S = 1.5;

function film(setup, job = rollJob) {
  const capture = new RollCapture();
  let state;
  const simulation = new Simulation(
    { ...QUICK_ROLL, ...setup },
    {
      onSample: (sample) => capture.addSample(sample),
      onFrame: (frame) => {
        state ??= job.start(frame);
        capture.addReport({ frame, findings: job.step(state, frame) });
        simulation.isFilming = capture.outcome === null;
      },
    },
  );
  const durationS = simulation.follow('roll-out');
  simulation.isFilming = false;
  simulation.run(UNFILMED_ADDRESS_S);
  simulation.isFilming = true;
  simulation.run(durationS - UNFILMED_ADDRESS_S);
  return capture.outcome;
}

const errorFt = (outcome) => Math.abs(outcome.value.stimpFt - QUICK_ROLL.stimpFt);

test('a yellow ball is measured among other balls, a shoe and a putter', () => {
  expect(errorFt(film({ ballColour: 'yellow', hasClutter: true }))).toBeLessThan(0.3);
});

test('an orange ball is measured in shade', () => {
  expect(errorFt(film({ ballColour: 'orange', light: 'shade' }))).toBeLessThan(0.5);
});

test('a white ball is measured though it is blurred and burnt out', () => {
  const job = { ...rollJob, step: (state, frame) => rollJob.step(state, inGlare(frame)) };
  expect(errorFt(film({ rollDistanceM: 3 }, job))).toBeLessThan(0.3);
});

test('a ball rolled from the hand is measured by a propped Android phone', () => {
  const setup = { release: 'byHand', isPropped: true, platform: 'android', rowPaddingBytes: 64 };
  expect(errorFt(film(setup))).toBeLessThan(0.3);
});

test('a ball that drops in a cup is told apart, by the job as a phone’s camera thread runs it', () => {
  expect(film({ rollEnding: 'holed' }, asSerialised(rollJob)).problem).toEqual({ cause: 'holed' });
});
