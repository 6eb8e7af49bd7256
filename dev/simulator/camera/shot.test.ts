import { mean, sampleCorrelation, standardDeviation } from 'simple-statistics';
import { PUTTS } from '../green';
import { Simulation } from '../Simulation';

/** The first frame that arrives `afterS` into a step. */
function film(step, afterS, setup = {}) {
  const films = [];
  const onFrame = (frame, shot) => films.push({ frame, ...shot });
  const simulation = new Simulation(
    { frameSize: { width: 320, height: 240 }, ...setup },
    { onFrame },
  );
  simulation.follow(step);
  simulation.isFilming = false;
  simulation.run(afterS);
  simulation.isFilming = true;
  simulation.run(0.05);
  return films[0];
}

function lumaAt({ pixels, bytesPerRow }, { x, y }) {
  return pixels[Math.round(y) * bytesPerRow + Math.round(x)];
}

function square(corner, count, spacing) {
  return Array.from({ length: count * count }, (_, index) => ({
    x: corner.x + spacing * (index % count),
    y: corner.y + spacing * Math.floor(index / count),
  }));
}

test('held over the ball, the frame is white at its centre', () => {
  expect(lumaAt(film('walk-mark', 0).frame, { x: 160, y: 120 })).toBeGreaterThan(190);
});

test('what is toward the cup is in earlier columns, and what is to the right in earlier rows', () => {
  // 1.05 m under a lens of 250 pixels, 0.42 m is 100 pixels. The hand adds a few.
  const pixel = film('walk-mark', 0).lens.project([0.21, 0.42, 0]);
  expect(pixel).toEqual({ x: expect.closeTo(60, -1), y: expect.closeTo(70, -1) });
});

test('the cup is drawn where the lens says that it is', () => {
  const { frame, lens } = film('sight', 3, { frameSize: { width: 1280, height: 720 } });
  expect(lumaAt(frame, lens.project([0, 3, 0]))).toBeLessThan(40);
});

test('the turf stays fixed to a curved green as the phone passes over it', () => {
  const setup = { putt: PUTTS.tier, light: 'shade', hasStabiliser: true };
  const [before, after] = [3.9, 4.3].map((afterS) => {
    const { frame, lens } = film('walk-out', afterS, setup);
    // In both frames, and ahead of the golfer's shoes.
    return square({ x: -0.2, y: 3.33 }, 15, 0.02).map(({ x, y }) =>
      lumaAt(frame, lens.project([x, y, PUTTS.tier.heightM(x, y)])),
    );
  });
  expect(sampleCorrelation(before, after)).toBeGreaterThan(0.85);
});

test('a 5 cm patch of turf has the contrast of a real green', () => {
  const { frame } = film('walk-mark', 0);
  const contrasts = square({ x: 10, y: 10 }, 6, 20).map((corner) =>
    standardDeviation(square(corner, 12, 1).map((pixel) => lumaAt(frame, pixel))),
  );
  expect(mean(contrasts)).toBeGreaterThan(5);
  expect(mean(contrasts)).toBeLessThan(9);
});

test('padding a frame leaves its picture as it was', () => {
  const [plain, padded] = [0, 24].map(
    (rowPaddingBytes) => film('walk-mark', 0, { rowPaddingBytes }).frame,
  );
  expect(padded.pixels.slice(344 * 100, 344 * 100 + 320)).toEqual(
    plain.pixels.slice(320 * 100, 320 * 101),
  );
});

test('Android gives no intrinsics', () => {
  expect(film('walk-mark', 0, { platform: 'android' }).frame.intrinsics).toBeNull();
});

test('Android stamps frames on a clock of its own', () => {
  const { frame, timeS } = film('walk-mark', 0, {
    platform: 'android',
    androidFrameClockAheadS: 500,
  });
  expect(frame.timeS).toBe(timeS + 500);
});

test('the lens is covered for just the time that was asked', () => {
  const isDarkAfter = (afterS) =>
    mean([...film('walk-out', afterS, { lensCoveredS: 1 }).frame.pixels]) < 10;
  expect([0.9, 1.1, 1.9, 2.1].map(isDarkAfter)).toEqual([false, true, true, false]);
});

test('a stabiliser takes most of the tremor out of the picture', () => {
  const jitterPx = (hasStabiliser) => {
    const columns = Array.from(
      { length: 12 },
      (_, index) => film('plumb', 0.02 + index / 30, { hasStabiliser }).lens.project([0, 10, 0]).x,
    );
    return standardDeviation(
      columns.slice(2).map((column, index) => column - 2 * columns[index + 1] + columns[index]),
    );
  };
  expect(jitterPx(true)).toBeLessThan(0.4 * jitterPx(false));
});
