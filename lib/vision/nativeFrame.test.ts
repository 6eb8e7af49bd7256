import { toLumaFrame } from './nativeFrame';

const paddedRows = Uint8Array.of(1, 2, 3, 0, 0, 4, 5, 6);
const frame = {
  width: 3,
  height: 2,
  timestamp: 2e9,
  orientation: 'left',
  isMirrored: false,
  getPlanes: () => [{ bytesPerRow: 5, getPixelBuffer: () => paddedRows.buffer }],
};

test("a padded row is found by the plane's stride", () => {
  const { pixels, bytesPerRow, width } = toLumaFrame(frame, 'android');
  expect([...pixels.subarray(bytesPerRow, bytesPerRow + width)]).toEqual([4, 5, 6]);
});

test.each([
  ['ios', 2e9],
  ['android', 2],
])('a timestamp on %s becomes seconds', (platform, timeS) => {
  expect(toLumaFrame(frame, platform).timeS).toBe(timeS);
});

test('intrinsics are read from a matrix that runs column by column', () => {
  const cameraIntrinsicMatrix = [900, 0, 0, 0, 901, 0, 640, 360, 1];
  const { intrinsics } = toLumaFrame({ ...frame, cameraIntrinsicMatrix }, 'ios');
  expect(intrinsics).toEqual({ fx: 900, fy: 901, cx: 640, cy: 360 });
});

test('a frame without a matrix has no intrinsics', () => {
  expect(toLumaFrame(frame, 'android').intrinsics).toBeNull();
});

test.each([{ orientation: 'right' }, { orientation: 'up' }, { isMirrored: true }])(
  'a camera with %j is refused',
  (mounting) => {
    expect(() => toLumaFrame({ ...frame, ...mounting }, 'android')).toThrow('not mounted');
  },
);
