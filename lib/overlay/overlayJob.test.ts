import { ellipse } from '@/dev/testing/turfPicture';
import { createOverlayJob } from './overlayJob';

test('bright patches beyond the green do not crowd out the cup', () => {
  const [width, height] = [640, 360];
  const bunkers = [100, 180, 260].map((y) => ellipse(70, y, 2, 7, 250));
  const shapes = [...bunkers, ellipse(220, 180, 2, 7, 40)];
  const pixels = new Uint8Array(width * height).map(
    (_, at) => shapes.find(({ covers }) => covers(at % width, Math.floor(at / width)))?.grey ?? 110,
  );
  const frame = { pixels, width, height, bytesPerRow: width, timeS: 0, intrinsics: null };

  const { start, step } = createOverlayJob(3);
  const state = start(frame);
  for (let count = 0; count < 30; count++) step(state, frame);
  expect(step(state, frame).cups.map(({ x }) => Math.round(x))).toContain(220);
});
