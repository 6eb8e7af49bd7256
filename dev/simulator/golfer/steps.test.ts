import fc from 'fast-check';
import { magnitude, subtract } from '@/lib/maths/vector';
import { PUTTS } from '../green';
import { Simulation } from '../Simulation';
import { ROUTINES } from './steps';

const anyStep = fc.constantFrom(...Object.keys(ROUTINES));

/** What the panel says of a step, in order. */
function narrate(simulation, step) {
  const said = [];
  for (let leftS = simulation.follow(step) + 0.1; leftS > 0; leftS -= 0.1) {
    if (simulation.words !== said.at(-1)) said.push(simulation.words);
    simulation.run(0.1);
  }
  return said;
}

test('the phone never jolts, whenever one step interrupts another', () => {
  fc.assert(
    fc.property(anyStep, fc.integer({ min: 1, max: 40 }), anyStep, (first, tenths, second) => {
      const forces = [];
      const onSample = ({ forceMps2 }) => forces.push(forceMps2);
      const simulation = new Simulation({ sensorErrors: 'off' }, { onSample });
      simulation.follow(first);
      simulation.run(tenths / 10);
      simulation.run(simulation.follow(second) + 1);
      const jumps = forces
        .slice(1)
        .map((force, index) => magnitude(subtract(force, forces[index])));
      expect(Math.max(...jumps)).toBeLessThan(3);
    }),
    { numRuns: 8 },
  );
});

test('a level read of 10 m rests at three spots on the way', () => {
  const said = narrate(new Simulation({ putt: PUTTS.doubleBreaker }), 'level-cup');
  expect(said.filter((words) => words === 'Resting on the way')).toHaveLength(3);
});

test('the walk back is told step by step', () => {
  expect(narrate(new Simulation(), 'walk-back')).toEqual([
    'Turning round',
    'Walking back to the ball',
    'Steadying the phone',
    'Back at the ball',
  ]);
});

test.each(['onLine', 'beside', 'detour'])('a walk that goes %s ends over the cup', (path) => {
  const simulation = new Simulation({ path });
  simulation.run(simulation.follow('walk-out'));
  const [x, y] = simulation.poseAt(simulation.timeS).positionM;
  expect(Math.hypot(x, y - 3)).toBeLessThan(0.01);
});
