import { drawTrack } from './drawTrack';

const FRAME = { width: 201, height: 101 };
const VIEW = { width: 202, height: 402 };
const sightingAt = (x) => ({ x, y: 50, radiusPx: 5, timeS: 0 });

test('the line runs up the view and stops short of the ring round the ball', () => {
  expect(drawTrack([180, 140, 105, 100].map(sightingAt), FRAME, VIEW)).toBe(
    'M101.0 361.0L101.0 281.0' + 'M81 201a20 20 0 1 0 40 0a20 20 0 1 0 -40 0',
  );
});
